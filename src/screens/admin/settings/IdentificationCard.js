import {useTranslation} from 'react-i18next';
import {Card} from '@components/cards/Card';
import {SwitchField} from '@components/inputs/SwitchField';

export const IDENTIFICATION_FIELDS = ['allowBadge', 'allowHid', 'allowQr'];

/** `form` comes from useSettingsForm. The last method that is on cannot be turned off. */
export function IdentificationCard({form}) {
  const {t} = useTranslation();
  const enabledNames = IDENTIFICATION_FIELDS.filter(name => form.values[name]);
  const lockedName = enabledNames.length === 1 ? enabledNames[0] : null;
  const lockedProps = {disabled: true, hint: t('settings.kiosk.lastMethod')};
  return (
    <Card title={t('settings.kiosk.identification')}>
      {IDENTIFICATION_FIELDS.map(name => (
        <SwitchField
          key={name}
          {...form.getSettingProps(name)}
          {...(name === lockedName && lockedProps)}
        />
      ))}
    </Card>
  );
}
