import {useTranslation} from 'react-i18next';
import {useDevice} from '@api/devices';
import {QueryContent} from '@components/feedback/QueryContent';
import {Screen} from '@components/layout/Screen';
import {ScrollContent} from '@components/layout/ScrollContent';
import {SIZES} from '@constants/theme';
import {DeviceSettingsCard} from './DeviceSettingsCard';
import {DeviceStatusCard} from './DeviceStatusCard';
import {RetireDeviceButton} from './RetireDeviceButton';

/** Shows the registered device whose id is the route parameter `deviceId`. */
export function DeviceDetailScreen({route}) {
  const {t} = useTranslation();
  const query = useDevice(route.params.deviceId);
  return (
    <Screen
      title={query.data?.label ?? t('devices.tablet')}
      maxWidth={SIZES.form}>
      <ScrollContent query={query} maxWidth={SIZES.form}>
        <QueryContent query={query}>
          {device => (
            <>
              <DeviceStatusCard device={device} />
              <DeviceSettingsCard device={device} />
              {device.status === 'active' && (
                <RetireDeviceButton device={device} />
              )}
            </>
          )}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
