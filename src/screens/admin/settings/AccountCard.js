import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {useNavigation} from '@react-navigation/native';
import {useAccount} from '@api/accounts';
import {Card} from '@components/cards/Card';
import {ROUTES} from '@constants/routes';
import {useConfirmedAction} from '@hooks/useConfirmedAction';
import {signOut} from '@store/sessionSlice';
import {AdministratorRow} from './AdministratorRow';
import {SettingRow} from './SettingRow';

export function AccountCard() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const runConfirmedAction = useConfirmedAction();
  const account = useAccount();

  function confirmSignOut() {
    runConfirmedAction(
      {
        icon: 'logout',
        title: t('accounts.signOut.title'),
        message: t('accounts.signOut.message'),
        confirmLabel: t('common.signOut'),
      },
      () => dispatch(signOut()),
    );
  }

  return (
    <Card hasRows title={t('settings.sections.account')}>
      <AdministratorRow admin={account} />
      <SettingRow
        icon="lock-outline"
        title={t('accounts.changePassword.title')}
        onPress={() => navigation.navigate(ROUTES.changePassword)}
      />
      <SettingRow
        icon="logout"
        tone="danger"
        title={t('common.signOut')}
        hasChevron={false}
        onPress={confirmSignOut}
      />
    </Card>
  );
}
