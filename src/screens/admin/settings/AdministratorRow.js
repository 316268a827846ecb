import {useTranslation} from 'react-i18next';
import {SettingRow} from './SettingRow';

const ROLE_ICONS = {owner: 'crown-outline', admin: 'account-outline'};

/** @param {{admin: import('@api/accounts').Admin, isCurrent?: boolean}} props */
export function AdministratorRow({admin, isCurrent, ...rowProps}) {
  const {t} = useTranslation();
  const role = t(`accounts.roles.${admin.role}.label`);
  return (
    <SettingRow
      icon={ROLE_ICONS[admin.role]}
      title={admin.email}
      values={isCurrent ? [role, t('accounts.administrators.current')] : [role]}
      {...rowProps}
    />
  );
}
