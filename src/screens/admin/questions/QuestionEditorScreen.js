import {useTranslation} from 'react-i18next';
import {useDeleteQuestion, useSaveQuestion} from '@api/questions';
import {DestructiveButton} from '@components/buttons/DestructiveButton';
import {FormScreen} from '@components/layout/FormScreen';
import {TwoColumns} from '@components/layout/TwoColumns';
import {SIZES} from '@constants/theme';
import {useApiForm} from '@hooks/useApiForm';
import {useCloseWithToast} from '@hooks/useCloseWithToast';
import {useLayout} from '@hooks/useLayout';
import {pickChangedFields} from '@utils/pickChangedFields';
import {QuestionContentCard} from './QuestionContentCard';
import {
  buildInitialValues,
  buildQuestion,
  buildValidationSchema,
} from './questionForm';
import {QuestionPreview} from './QuestionPreview';
import {QuestionRulesCard} from './QuestionRulesCard';

/** Edits the route parameter `question`, or creates a question without it. */
export function QuestionEditorScreen({route}) {
  const {t} = useTranslation();
  const {isWide} = useLayout();
  const closeWithToast = useCloseWithToast();
  const saveQuestion = useSaveQuestion();
  const deleteQuestion = useDeleteQuestion();
  const question = route.params?.question;

  const form = useApiForm({
    initialValues: buildInitialValues(question),
    validationSchema: buildValidationSchema(t),
    async onSubmit(values) {
      await saveQuestion.mutateAsync({
        ...pickChangedFields(buildQuestion(values), question),
        id: question?.id,
      });
      closeWithToast(t('questions.editor.saved'));
    },
  });

  async function removeQuestion() {
    await deleteQuestion.mutateAsync(question.id);
    closeWithToast(t('questions.deletion.deleted'));
  }

  return (
    <FormScreen
      title={t(
        question ? 'questions.editor.title' : 'questions.editor.newTitle',
      )}
      form={form}
      maxWidth={SIZES.content}
      isClosing={deleteQuestion.isPending || deleteQuestion.isSuccess}>
      <TwoColumns
        isSideBySide={isWide}
        left={<QuestionContentCard form={form} />}
        right={
          <>
            <QuestionPreview
              key={form.values.type}
              question={buildQuestion(form.values)}
            />
            <QuestionRulesCard form={form} />
            {question && (
              <DestructiveButton
                label={t('questions.deletion.action')}
                title={t('questions.deletion.title')}
                message={t('questions.deletion.message')}
                isLoading={deleteQuestion.isPending}
                onConfirm={removeQuestion}
              />
            )}
          </>
        }
      />
    </FormScreen>
  );
}
