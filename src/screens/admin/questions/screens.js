import {ROUTES} from '@constants/routes';
import {QuestionEditorScreen} from './QuestionEditorScreen';
import {QuestionsScreen} from './QuestionsScreen';

export default {
  [ROUTES.questions]: QuestionsScreen,
  [ROUTES.questionEditor]: QuestionEditorScreen,
};
