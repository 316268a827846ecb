import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useDeleteQuestion, useSaveQuestion} from '@api/questions';
import {Button} from '@components/buttons/Button';
import {FormScreen} from '@components/layout/FormScreen';
import {SIZES, SPACING} from '@constants/theme';
import {useApiForm} from '@hooks/useApiForm';
import {useConfirmedAction} from '@hooks/useConfirmedAction';
import {useLayout} from '@hooks/useLayout';
import {createStyleHook} from '@providers/ThemeProvider';
import {useToast} from '@providers/ToastProvider';
import {QuestionContentCard} from './QuestionContentCard';
import {
  buildInitialValues,
  buildQuestion,
  buildValidationSchema,
} from './questionForm';
import {QuestionPreview} from './QuestionPreview';
import {QuestionRulesCard} from './QuestionRulesCard';

/** Edits the route parameter `question`, or creates a question without it. */
export function QuestionEditorScreen({navigation, route}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {isWide} = useLayout();
  const showToast = useToast();
  const runConfirmedAction = useConfirmedAction();
  const saveQuestion = useSaveQuestion();
  const deleteQuestion = useDeleteQuestion();
  const question = route.params?.question;

  const form = useApiForm({
    initialValues: buildInitialValues(question),
    validationSchema: buildValidationSchema(t),
    async onSubmit(values) {
      await saveQuestion.mutateAsync(buildQuestion(values));
      showToast(t('questions.editor.saved'));
      navigation.goBack();
    },
  });

  function confirmDeletion() {
    runConfirmedAction(
      {
        icon: 'trash-can-outline',
        title: t('questions.deletion.title'),
        message: t('questions.deletion.message'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      },
      async () => {
        await deleteQuestion.mutateAsync(question.id);
        showToast(t('questions.deletion.deleted'));
        navigation.goBack();
      },
    );
  }

  const paneStyle = [styles.stack, isWide && styles.pane];
  return (
    <FormScreen
      title={t(
        question ? 'questions.editor.title' : 'questions.editor.newTitle',
      )}
      form={form}
      maxWidth={SIZES.content}
      isClosing={deleteQuestion.isPending || deleteQuestion.isSuccess}>
      <View style={[styles.stack, isWide && styles.panes]}>
        <View style={paneStyle}>
          <QuestionContentCard form={form} />
        </View>
        <View style={paneStyle}>
          <QuestionPreview
            key={form.values.type}
            question={buildQuestion(form.values)}
          />
          <QuestionRulesCard form={form} />
          {question && (
            <Button
              variant="dangerOutline"
              icon="trash-can-outline"
              label={t('questions.deletion.action')}
              isLoading={deleteQuestion.isPending}
              onPress={confirmDeletion}
            />
          )}
        </View>
      </View>
    </FormScreen>
  );
}

const useStyles = createStyleHook(() => ({
  stack: {gap: SPACING.lg},
  panes: {flexDirection: 'row', alignItems: 'flex-start'},
  pane: {flex: 1},
}));
