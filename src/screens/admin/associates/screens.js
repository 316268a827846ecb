import {ROUTES} from '@constants/routes';
import {AssociateEditorScreen} from './AssociateEditorScreen';
import {AssociatesScreen} from './AssociatesScreen';
import {ImportScreen} from './importing/ImportScreen';

export default {
  [ROUTES.associates]: AssociatesScreen,
  [ROUTES.associateEditor]: AssociateEditorScreen,
  [ROUTES.associateImport]: ImportScreen,
};
