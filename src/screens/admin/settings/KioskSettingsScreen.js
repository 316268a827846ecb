import {useTranslation} from 'react-i18next';
import {Card} from '@components/cards/Card';
import {ChipField} from '@components/inputs/ChipField';
import {SwitchField} from '@components/inputs/SwitchField';
import {TextField} from '@components/inputs/TextField';
import {FormScreen} from '@components/layout/FormScreen';
import {IdentificationCard} from './IdentificationCard';
import {useSettingsForm} from './useSettingsForm';

export function KioskSettingsScreen() {
  const {t} = useTranslation();
  const form = useSettingsForm([
    'minBreakMinutes',
    'maxShiftHours',
    'idleTimeoutSec',
  ]);
  const {getSettingProps} = form;
  return (
    <FormScreen
      title={t('settings.kiosk.title')}
      subtitle={t('settings.kiosk.subtitle')}
      form={form}>
      <IdentificationCard form={form} />
      <Card title={t('settings.kiosk.punches')}>
        <SwitchField {...getSettingProps('transfersEnabled')} />
        <SwitchField {...getSettingProps('punchPhoto')} />
        <TextField
          inputMode="numeric"
          {...getSettingProps('minBreakMinutes')}
        />
        <TextField inputMode="numeric" {...getSettingProps('maxShiftHours')} />
      </Card>
      <Card title={t('settings.kiosk.tablet')}>
        <SwitchField {...getSettingProps('scheduleEmailEnabled')} />
        <TextField inputMode="numeric" {...getSettingProps('idleTimeoutSec')} />
        <ChipField
          options={['en', 'es'].map(value => ({
            value,
            label: t(`settings.options.${value}`),
          }))}
          {...getSettingProps('defaultLanguage')}
        />
      </Card>
    </FormScreen>
  );
}
