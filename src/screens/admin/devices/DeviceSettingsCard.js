import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSaveDevice} from '@api/devices';
import {useSites} from '@api/sites';
import {Card} from '@components/cards/Card';
import {ListRow} from '@components/cards/ListRow';
import {IconChip} from '@components/display/IconChip';
import {OptionSheet} from '@components/sheets/OptionSheet';
import {useErrorToast} from '@hooks/useErrorToast';
import {useToast} from '@providers/ToastProvider';
import {NameSheet} from './NameSheet';

/** Renames a device and moves it to another site. */
export function DeviceSettingsCard({device}) {
  const {t} = useTranslation();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const saveDevice = useSaveDevice();
  const sites = useSites().data ?? [device.site];
  const [editedField, setEditedField] = useState(null);
  const closeSheet = () => setEditedField(null);

  function moveDevice(siteId) {
    closeSheet();
    saveDevice.mutate(
      {id: device.id, siteId},
      {
        onSuccess: ({site}) =>
          showToast(t('devices.detail.moved', {site: site.name})),
        onError: showErrorToast,
      },
    );
  }

  return (
    <Card hasRows>
      <ListRow
        leading={<IconChip icon="pencil-outline" />}
        title={t('devices.name')}
        subtitle={device.label}
        onPress={() => setEditedField('label')}
      />
      <ListRow
        hasDivider
        leading={<IconChip icon="map-marker-outline" />}
        title={t('devices.site')}
        subtitle={device.site.name}
        onPress={() => setEditedField('siteId')}
      />
      {editedField === 'label' && (
        <NameSheet
          title={t('devices.detail.rename')}
          hint={t('devices.detail.nameHint')}
          initialName={device.label}
          fieldPath="DeviceUpdate.label"
          onSave={label => saveDevice.mutateAsync({id: device.id, label})}
          onClose={closeSheet}
        />
      )}
      {editedField === 'siteId' && (
        <OptionSheet
          title={t('devices.site')}
          options={sites.map(({id, name}) => ({value: id, label: name}))}
          value={device.siteId}
          onSelect={moveDevice}
          onClose={closeSheet}
        />
      )}
    </Card>
  );
}
