import {useTranslation} from 'react-i18next';
import {Card} from '@components/cards/Card';
import {Banner} from '@components/feedback/Banner';
import {TextField} from '@components/inputs/TextField';
import {TimeZoneField} from '@components/inputs/TimeZoneField';
import {FormScreen} from '@components/layout/FormScreen';
import {useSettingsForm} from './useSettingsForm';

export function OrganizationSettingsScreen() {
  const {t} = useTranslation();
  const form = useSettingsForm(['name']);
  return (
    <FormScreen title={t('settings.organization.title')} form={form}>
      <Card>
        <TextField autoCapitalize="words" {...form.getSettingProps('name')} />
        <TimeZoneField {...form.getSettingProps('timeZone')} />
      </Card>
      {form.values.timeZone !== form.initialValues.timeZone && (
        <Banner
          tone="warning"
          message={t('settings.organization.timeZoneWarning')}
        />
      )}
    </FormScreen>
  );
}
