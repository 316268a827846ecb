import {ROUTES} from '@constants/routes';
import {JobEditorScreen} from './JobEditorScreen';
import {JobsScreen} from './JobsScreen';

export default {
  [ROUTES.jobs]: JobsScreen,
  [ROUTES.jobEditor]: JobEditorScreen,
};
