import {useTranslation} from 'react-i18next';
import {useAccount, useAdmins} from '@api/accounts';
import {HeaderAction} from '@components/buttons/HeaderAction';
import {Banner} from '@components/feedback/Banner';
import {PagedList} from '@components/layout/PagedList';
import {Screen} from '@components/layout/Screen';
import {ROUTES} from '@constants/routes';
import {SIZES} from '@constants/theme';
import {AdministratorRow} from './AdministratorRow';

/** The list always holds the signed-in administrator, so it has no empty state. */
export function AdministratorsScreen({navigation}) {
  const {t} = useTranslation();
  const query = useAdmins();
  const account = useAccount();
  const isOwner = account.role === 'owner';
  const openEditor = admin =>
    navigation.navigate(ROUTES.administratorEditor, {admin});
  return (
    <Screen
      title={t('accounts.administrators.title')}
      subtitle={t('accounts.administrators.subtitle')}
      maxWidth={SIZES.form}
      actions={
        isOwner && (
          <HeaderAction
            isPrimary
            icon="plus"
            label={t('accounts.administrators.add')}
            onPress={() => openEditor()}
          />
        )
      }>
      <PagedList
        query={query}
        maxWidth={SIZES.form}
        header={!isOwner && <Banner message={t('errors.owner_required')} />}
        renderRow={admin => (
          <AdministratorRow
            admin={admin}
            hasDivider={false}
            isCurrent={admin.id === account.id}
            onPress={isOwner ? () => openEditor(admin) : undefined}
          />
        )}
      />
    </Screen>
  );
}
