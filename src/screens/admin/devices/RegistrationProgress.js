import {useTranslation} from 'react-i18next';
import {useDevice} from '@api/devices';
import {Button} from '@components/buttons/Button';
import {EmptyState} from '@components/feedback/EmptyState';
import {QueryContent} from '@components/feedback/QueryContent';
import {useCurrentTime} from '@hooks/useCurrentTime';
import {DeviceSettingsCard} from './DeviceSettingsCard';
import {RegisterThisDeviceButton} from './RegisterThisDeviceButton';
import {RegistrationCodeCard} from './RegistrationCodeCard';
import {RetireDeviceButton} from './RetireDeviceButton';

const EXPIRY_RESOLUTION_MS = 60_000;

/** Shows a device's code until a tablet uses it or it expires. */
export function RegistrationProgress({deviceId, onRestart, onDone}) {
  const {t} = useTranslation();
  const query = useDevice(deviceId);
  const currentTime = useCurrentTime(EXPIRY_RESOLUTION_MS);

  function renderDevice(device) {
    if (device.status === 'active') {
      return (
        <>
          <EmptyState
            icon="check"
            tone="success"
            title={t('devices.code.registeredTitle')}
            message={t('devices.code.registeredMessage', {
              site: device.site.name,
            })}
          />
          <DeviceSettingsCard device={device} />
          <Button label={t('common.done')} onPress={onDone} />
        </>
      );
    }
    if (
      device.status === 'retired' ||
      Date.parse(device.unusedCode.expiresAt) <= currentTime
    ) {
      return (
        <EmptyState
          icon="timer-off-outline"
          tone="warning"
          title={t('devices.code.expiredTitle')}
          message={t('devices.code.expiredMessage')}>
          <Button label={t('devices.newCode')} onPress={onRestart} />
        </EmptyState>
      );
    }
    return (
      <>
        <RegistrationCodeCard device={device} />
        <RegisterThisDeviceButton code={device.unusedCode.code} />
        <RetireDeviceButton device={device} />
      </>
    );
  }

  return <QueryContent query={query}>{renderDevice}</QueryContent>;
}
