import {useTranslation} from 'react-i18next';
import {useNavigation} from '@react-navigation/native';
import {useAdmins} from '@api/accounts';
import {useSites} from '@api/sites';
import {Card} from '@components/cards/Card';
import {getTimeZoneLabel} from '@components/inputs/TimeZoneField';
import {ROUTES} from '@constants/routes';
import {IDENTIFICATION_FIELDS} from './IdentificationCard';
import {SettingRow} from './SettingRow';

/** @param {{settings: import('@api/settings').Settings}} props */
export function OrganizationCard({settings}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const sites = useSites().data;
  const admins = useAdmins().data;
  const methodNames = IDENTIFICATION_FIELDS.filter(name => settings[name]);
  return (
    <Card hasRows title={t('settings.sections.organization')}>
      <SettingRow
        icon="domain"
        title={t('settings.organization.title')}
        values={[settings.name, getTimeZoneLabel(settings.timeZone)]}
        onPress={() => navigation.navigate(ROUTES.organizationSettings)}
      />
      <SettingRow
        icon="clock-check-outline"
        title={t('settings.kiosk.title')}
        values={methodNames.map(name => t(`settings.fields.${name}.label`))}
        onPress={() => navigation.navigate(ROUTES.kioskSettings)}
      />
      <SettingRow
        icon="cash-clock"
        title={t('timecards.settings.title')}
        values={[
          t(`settings.payPeriods.${settings.payPeriod}`),
          t(`settings.overtimeRules.${settings.overtimeRule}`),
        ]}
        onPress={() => navigation.navigate(ROUTES.paySettings)}
      />
      <SettingRow
        icon="map-marker-outline"
        title={t('devices.sites.title')}
        values={sites?.map(site => site.name)}
        onPress={() => navigation.navigate(ROUTES.sites)}
      />
      <SettingRow
        icon="shield-account-outline"
        title={t('accounts.administrators.title')}
        values={admins?.map(admin => admin.email)}
        onPress={() => navigation.navigate(ROUTES.administrators)}
      />
    </Card>
  );
}
