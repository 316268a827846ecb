import {useTranslation} from 'react-i18next';
import {useRetireDevice} from '@api/devices';
import {DestructiveButton} from '@components/buttons/DestructiveButton';
import {useCloseWithToast} from '@hooks/useCloseWithToast';

/** Retires a registered device or cancels a pending one's code, and leaves the screen. */
export function RetireDeviceButton({device}) {
  const {t} = useTranslation();
  const closeWithToast = useCloseWithToast();
  const retireDevice = useRetireDevice();
  const section = device.status === 'pending' ? 'cancellation' : 'retirement';
  const getText = key =>
    t(`devices.${section}.${key}`, {
      name: device.label,
      count: device.unsentCount,
    });

  async function sendRetirement() {
    await retireDevice.mutateAsync(device.id);
    closeWithToast(getText('done'));
  }

  return (
    <DestructiveButton
      icon="cancel"
      label={getText('action')}
      title={getText('title')}
      message={getText('message')}
      confirmLabel={getText('confirm')}
      cancelLabel={getText('keep')}
      isLoading={retireDevice.isPending}
      onConfirm={sendRetirement}
    />
  );
}
