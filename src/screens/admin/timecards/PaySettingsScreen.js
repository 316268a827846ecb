import {useTranslation} from 'react-i18next';
import * as yup from 'yup';
import {useSaveSettings, useSettings} from '@api/settings';
import {usePayPeriod} from '@api/timecards';
import {Card} from '@components/cards/Card';
import {Banner} from '@components/feedback/Banner';
import {DateTimeField} from '@components/inputs/DateTimeField';
import {SelectField} from '@components/inputs/SelectField';
import {TextField} from '@components/inputs/TextField';
import {FormScreen} from '@components/layout/FormScreen';
import {useApiForm} from '@hooks/useApiForm';
import {useToast} from '@providers/ToastProvider';
import {buildFieldSchema} from '@utils/fieldSchemas';

const OPTION_VALUES = {
  workweekStartDay: [0, 1, 2, 3, 4, 5, 6],
  payPeriod: ['weekly', 'biweekly', 'semimonthly', 'monthly'],
  overtimeRule: ['weekly', 'california', 'none'],
};

function buildValidationSchema(t) {
  return yup.object({
    paidBreakMaxMinutes: buildFieldSchema(
      t,
      'SettingsUpdate.paidBreakMaxMinutes',
    ),
    payPeriodAnchorDate: yup
      .string()
      .nullable()
      .when('payPeriod', {
        is: 'biweekly',
        then: schema => schema.required(t('validation.required')),
      }),
  });
}

export function PaySettingsScreen({navigation}) {
  const {t} = useTranslation();
  const showToast = useToast();
  // The admin navigator renders no screen until the settings have loaded.
  const settings = useSettings().data;
  const currentPeriod = usePayPeriod().data;
  const saveSettings = useSaveSettings();
  const defaultAnchorDate =
    settings.payPeriod === 'biweekly' ? currentPeriod?.rangeStart : null;

  const form = useApiForm({
    // Without an anchor date, the field shows the period that the server derives.
    enableReinitialize: true,
    initialValues: {
      workweekStartDay: settings.workweekStartDay,
      payPeriod: settings.payPeriod,
      payPeriodAnchorDate:
        settings.payPeriodAnchorDate ?? defaultAnchorDate ?? null,
      overtimeRule: settings.overtimeRule,
      paidBreakMaxMinutes: String(settings.paidBreakMaxMinutes),
    },
    validationSchema: buildValidationSchema(t),
    async onSubmit(values) {
      await saveSettings.mutateAsync({
        ...values,
        paidBreakMaxMinutes: Number(values.paidBreakMaxMinutes),
      });
      showToast(t('timecards.settings.saved'));
      navigation.goBack();
    },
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
      <Card>
        <SelectField {...getSelectProps('payPeriod')} />
        {form.values.payPeriod === 'biweekly' && (
          <DateTimeField
            mode="date"
            {...getFieldProps('payPeriodAnchorDate')}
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
      <Banner variant="caption" message={t('timecards.settings.notice')} />
    </FormScreen>
  );
}
