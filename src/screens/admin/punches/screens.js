import {ROUTES} from '@constants/routes';
import {PunchDetailScreen} from './PunchDetailScreen';
import {PunchEditorScreen} from './PunchEditorScreen';
import {PunchesScreen} from './PunchesScreen';

export default {
  [ROUTES.punches]: PunchesScreen,
  [ROUTES.punchDetail]: PunchDetailScreen,
  [ROUTES.punchEditor]: PunchEditorScreen,
};
