import {useSelector} from 'react-redux';
import {useRevocationToast} from '@hooks/useRevocationToast';
import {KioskProvider} from '@providers/KioskProvider';
import {useAdapters} from '@providers/ServicesProvider';
import {selectRegistration} from '@store/kioskSlice';
import {selectAdmin} from '@store/sessionSlice';
import {AdminNavigator} from './AdminNavigator';
import {KioskNavigator} from './KioskNavigator';
import {SetupNavigator} from './SetupNavigator';
import {UnlockedNavigator} from './UnlockedNavigator';

export function RootNavigator() {
  const admin = useSelector(selectAdmin);
  const registration = useSelector(selectRegistration);
  const {KeepAwake} = useAdapters();
  useRevocationToast();
  if (!registration) {
    return admin ? <AdminNavigator /> : <SetupNavigator />;
  }
  return (
    <KioskProvider key={registration.deviceId} registration={registration}>
      <KeepAwake />
      {admin ? <UnlockedNavigator /> : <KioskNavigator />}
    </KioskProvider>
  );
}
