import {ROUTES} from '@constants/routes';
import {AssociateEditorScreen} from './AssociateEditorScreen';
import {AssociatesScreen} from './AssociatesScreen';

export default {
  [ROUTES.associates]: AssociatesScreen,
  [ROUTES.associateEditor]: AssociateEditorScreen,
};
