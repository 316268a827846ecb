import {ROUTES} from '@constants/routes';
import {AdministratorEditorScreen} from './AdministratorEditorScreen';
import {AdministratorsScreen} from './AdministratorsScreen';
import {ChangePasswordScreen} from './ChangePasswordScreen';
import {KioskSettingsScreen} from './KioskSettingsScreen';
import {OrganizationSettingsScreen} from './OrganizationSettingsScreen';
import {SettingsScreen} from './SettingsScreen';

export default {
  [ROUTES.settings]: SettingsScreen,
  [ROUTES.organizationSettings]: OrganizationSettingsScreen,
  [ROUTES.kioskSettings]: KioskSettingsScreen,
  [ROUTES.administrators]: AdministratorsScreen,
  [ROUTES.administratorEditor]: AdministratorEditorScreen,
  [ROUTES.changePassword]: ChangePasswordScreen,
};
