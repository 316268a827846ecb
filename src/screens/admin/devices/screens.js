import {ROUTES} from '@constants/routes';
import {DeviceDetailScreen} from './DeviceDetailScreen';
import {DevicesScreen} from './DevicesScreen';
import {RegistrationCodeScreen} from './RegistrationCodeScreen';
import {SitesScreen} from './SitesScreen';

export default {
  [ROUTES.devices]: DevicesScreen,
  [ROUTES.deviceDetail]: DeviceDetailScreen,
  [ROUTES.registrationCode]: RegistrationCodeScreen,
  [ROUTES.sites]: SitesScreen,
};
