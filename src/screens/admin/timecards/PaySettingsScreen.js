import {useTranslation} from 'react-i18next';
import * as yup from 'yup';
import {useSettings} from '@api/settings';
import {usePayPeriod} from '@api/timecards';
import {Card} from '@components/cards/Card';
import {Banner} from '@components/feedback/Banner';
import {DateTimeField} from '@components/inputs/DateTimeField';
import {SelectField} from '@components/inputs/SelectField';
import {TextField} from '@components/inputs/TextField';
import {FormScreen} from '@components/layout/FormScreen';
import {useSettingsForm} from '../settings/useSettingsForm';

const OPTION_VALUES = {
  workweekStartDay: [0, 1, 2, 3, 4, 5, 6],
  payPeriod: ['weekly', 'biweekly', 'semimonthly', 'monthly'],
  overtimeRule: ['weekly', 'california', 'none'],
};

export function PaySettingsScreen() {
  const {t} = useTranslation();
  const isBiweekly = useSettings().data.payPeriod === 'biweekly';
  const currentPeriod = usePayPeriod().data;
  // Without an anchor date, the server derives one from the workweek.
  const derivedAnchorDate = isBiweekly ? currentPeriod?.rangeStart : null;
  const form = useSettingsForm(['paidBreakMaxMinutes'], {
    payPeriodAnchorDate: yup
      .string()
      .nullable()
      .when('payPeriod', {
        is: payPeriod => payPeriod === 'biweekly' && !isBiweekly,
        then: schema => schema.required(t('validation.required')),
      }),
  });

  const getFieldProps = (name, hintName = name) => ({
    label: t(`timecards.settings.${name}`),
    hint: t(`timecards.settings.hints.${hintName}`),
    ...form.getInputProps(name),
  });
  const getSelectProps = (name, hintName) => ({
    ...getFieldProps(name, hintName),
    options: OPTION_VALUES[name].map(value => ({
      value,
      label: t(`timecards.settings.options.${name}.${value}`),
    })),
  });

  return (
    <FormScreen title={t('timecards.settings.title')} form={form}>
      <Banner
        tone="warning"
        variant="caption"
        message={t('timecards.settings.notice')}
      />
      <Card>
        <SelectField {...getSelectProps('payPeriod')} />
        {form.values.payPeriod === 'biweekly' && (
          <DateTimeField
            mode="date"
            {...getFieldProps('payPeriodAnchorDate')}
            value={form.values.payPeriodAnchorDate ?? derivedAnchorDate}
          />
        )}
        <SelectField {...getSelectProps('workweekStartDay')} />
        <SelectField
          {...getSelectProps(
            'overtimeRule',
            `${form.values.overtimeRule}Overtime`,
          )}
        />
        <TextField
          inputMode="numeric"
          maxLength={3}
          {...getFieldProps('paidBreakMaxMinutes')}
        />
      </Card>
    </FormScreen>
  );
}
