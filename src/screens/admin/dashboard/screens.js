import {ROUTES} from '@constants/routes';
import {DashboardScreen} from './DashboardScreen';
import {LateAssociatesScreen} from './LateAssociatesScreen';

export default {
  [ROUTES.dashboard]: DashboardScreen,
  [ROUTES.lateAssociates]: LateAssociatesScreen,
};
