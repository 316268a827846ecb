import {ROUTES} from '@constants/routes';
import {SchedulesScreen} from './SchedulesScreen';
import {ShiftEditorScreen} from './ShiftEditorScreen';

export default {
  [ROUTES.schedules]: SchedulesScreen,
  [ROUTES.shiftEditor]: ShiftEditorScreen,
};
