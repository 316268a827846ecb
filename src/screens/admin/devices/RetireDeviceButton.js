import {useTranslation} from 'react-i18next';
import {useNavigation} from '@react-navigation/native';
import {useRetireDevice} from '@api/devices';
import {Button} from '@components/buttons/Button';
import {useConfirmedAction} from '@hooks/useConfirmedAction';
import {useToast} from '@providers/ToastProvider';

/** Retires a registered device or cancels a pending one's code, and leaves the screen. */
export function RetireDeviceButton({device}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const runConfirmedAction = useConfirmedAction();
  const retireDevice = useRetireDevice();
  const section = device.status === 'pending' ? 'cancellation' : 'retirement';
  const getText = key =>
    t(`devices.${section}.${key}`, {
      name: device.label,
      count: device.unsentCount,
    });

  function confirmRetirement() {
    runConfirmedAction(
      {
        icon: 'cancel',
        title: getText('title'),
        message: getText('message'),
        confirmLabel: getText('confirm'),
        cancelLabel: getText('keep'),
        isDestructive: true,
      },
      async () => {
        await retireDevice.mutateAsync(device.id);
        showToast(getText('done'));
        navigation.goBack();
      },
    );
  }

  return (
    <Button
      variant="dangerOutline"
      icon="cancel"
      label={getText('action')}
      isLoading={retireDevice.isPending}
      onPress={confirmRetirement}
    />
  );
}
