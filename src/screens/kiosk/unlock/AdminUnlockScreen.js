import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {useKiosk} from '@providers/KioskProvider';
import {SignInForm} from '@screens/setup/SignInForm';
import {selectRegistration} from '@store/kioskSlice';
import {unlockKiosk} from '@store/sessionSlice';

export function AdminUnlockScreen() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {actions} = useKiosk();
  const registration = useSelector(selectRegistration);
  return (
    <SignInForm
      title={t('kiosk.unlock.title')}
      message={t('kiosk.unlock.message')}
      onBack={actions.leaveScreen}
      onSubmit={credentials =>
        dispatch(unlockKiosk(credentials, registration.orgId))
      }
    />
  );
}
