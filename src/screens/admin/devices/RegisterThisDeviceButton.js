import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {useMutation} from '@tanstack/react-query';
import {Button} from '@components/buttons/Button';
import {useConfirmedAction} from '@hooks/useConfirmedAction';
import {registerDevice, selectRegistration} from '@store/kioskSlice';
import {signOut} from '@store/sessionSlice';

/** Turns the device that shows the code into the clock, unless it already is one. */
export function RegisterThisDeviceButton({code}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const runConfirmedAction = useConfirmedAction();
  const isRegistered = Boolean(useSelector(selectRegistration));
  const mutation = useMutation({
    async mutationFn() {
      await dispatch(registerDevice(code));
      await dispatch(signOut());
    },
  });

  if (isRegistered) {
    return null;
  }
  const sheetProps = {
    icon: 'tablet',
    title: t('devices.thisDevice.title'),
    message: t('devices.thisDevice.message'),
    confirmLabel: t('devices.thisDevice.confirm'),
  };
  return (
    <Button
      variant="outline"
      icon="tablet"
      label={t('devices.thisDevice.action')}
      isLoading={mutation.isPending}
      onPress={() => runConfirmedAction(sheetProps, mutation.mutateAsync)}
    />
  );
}
