import {ROUTES} from '@constants/routes';
import {ExportScreen} from './ExportScreen';
import {PaySettingsScreen} from './PaySettingsScreen';
import {TimecardDetailScreen} from './TimecardDetailScreen';
import {TimecardsScreen} from './TimecardsScreen';

export default {
  [ROUTES.timecards]: TimecardsScreen,
  [ROUTES.timecardDetail]: TimecardDetailScreen,
  [ROUTES.timecardExport]: ExportScreen,
  [ROUTES.paySettings]: PaySettingsScreen,
};
