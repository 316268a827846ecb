import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDevices} from '@api/devices';
import {Button} from '@components/buttons/Button';
import {HeaderAction} from '@components/buttons/HeaderAction';
import {EmptyState} from '@components/feedback/EmptyState';
import {TopTabs} from '@components/inputs/TopTabs';
import {PagedList} from '@components/layout/PagedList';
import {Screen} from '@components/layout/Screen';
import {ROUTES} from '@constants/routes';
import {DeviceRow} from './DeviceRow';

export function DevicesScreen({navigation}) {
  const {t} = useTranslation();
  const [filter, setFilter] = useState('inUse');
  const query = useDevices({retired: filter === 'retired'});
  const openNewCode = () => navigation.navigate(ROUTES.registrationCode);

  function openDevice({id, status}) {
    const routeName =
      status === 'pending' ? ROUTES.registrationCode : ROUTES.deviceDetail;
    navigation.navigate(routeName, {deviceId: id});
  }

  return (
    <Screen
      title={t('tabs.Devices')}
      actions={
        <>
          <HeaderAction
            icon="map-marker-outline"
            label={t('devices.sites.title')}
            onPress={() => navigation.navigate(ROUTES.sites)}
          />
          <HeaderAction
            isPrimary
            icon="plus"
            label={t('devices.newCode')}
            onPress={openNewCode}
          />
        </>
      }
      toolbar={
        <TopTabs
          value={filter}
          onChange={setFilter}
          options={['inUse', 'retired'].map(value => ({
            value,
            label: t(`devices.filters.${value}.label`),
          }))}
        />
      }>
      <PagedList
        query={query}
        emptyState={
          <EmptyState
            icon="tablet"
            title={t(`devices.filters.${filter}.emptyTitle`)}
            message={t(`devices.filters.${filter}.emptyMessage`)}>
            {filter === 'inUse' && (
              <Button label={t('devices.code.title')} onPress={openNewCode} />
            )}
          </EmptyState>
        }
        renderRow={device => (
          <DeviceRow device={device} onPress={() => openDevice(device)} />
        )}
      />
    </Screen>
  );
}
