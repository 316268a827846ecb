import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDeleteSite, useSaveSite, useSites} from '@api/sites';
import {HeaderAction} from '@components/buttons/HeaderAction';
import {IconButton} from '@components/buttons/IconButton';
import {PagedList} from '@components/layout/PagedList';
import {Row} from '@components/layout/Row';
import {Screen} from '@components/layout/Screen';
import {SIZES} from '@constants/theme';
import {useConfirmedAction} from '@hooks/useConfirmedAction';
import {useToast} from '@providers/ToastProvider';
import {NameSheet} from './NameSheet';
import {SiteRow} from './SiteRow';

export function SitesScreen() {
  const {t} = useTranslation();
  const showToast = useToast();
  const runConfirmedAction = useConfirmedAction();
  const query = useSites();
  const saveSite = useSaveSite();
  const deleteSite = useDeleteSite();
  const [editedSite, setEditedSite] = useState(null);

  function confirmDeletion({id, name}) {
    runConfirmedAction(
      {
        icon: 'map-marker-remove-outline',
        title: t('devices.sites.deletionTitle', {name}),
        message: t('devices.sites.deletionMessage'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      },
      async () => {
        await deleteSite.mutateAsync(id);
        showToast(t('devices.sites.deleted', {name}));
      },
    );
  }

  const renderActions = site => (
    <Row gap={0}>
      <IconButton
        icon="pencil-outline"
        color="secondaryText"
        label={t('devices.sites.renameNamed', {name: site.name})}
        onPress={() => setEditedSite(site)}
      />
      <IconButton
        icon="trash-can-outline"
        color="secondaryText"
        label={t('devices.sites.deleteNamed', {name: site.name})}
        onPress={() => confirmDeletion(site)}
      />
    </Row>
  );

  return (
    <Screen
      title={t('devices.sites.title')}
      subtitle={t('devices.sites.subtitle')}
      maxWidth={SIZES.form}
      actions={
        <HeaderAction
          isPrimary
          icon="plus"
          label={t('devices.sites.add')}
          onPress={() => setEditedSite({})}
        />
      }>
      <PagedList
        query={query}
        maxWidth={SIZES.form}
        renderRow={site => (
          <SiteRow site={site} trailing={renderActions(site)} />
        )}
      />
      {editedSite && (
        <NameSheet
          title={t(
            editedSite.id ? 'devices.sites.rename' : 'devices.sites.add',
          )}
          hint={t('devices.sites.nameHint')}
          initialName={editedSite.name}
          fieldPath="SiteRequest.name"
          onSave={name => saveSite.mutateAsync({id: editedSite.id, name})}
          onClose={() => setEditedSite(null)}
        />
      )}
    </Screen>
  );
}
