import {useTranslation} from 'react-i18next';
import {useQuestions, useSaveQuestion} from '@api/questions';
import {Button} from '@components/buttons/Button';
import {HeaderAction} from '@components/buttons/HeaderAction';
import {EmptyState} from '@components/feedback/EmptyState';
import {PagedList} from '@components/layout/PagedList';
import {Screen} from '@components/layout/Screen';
import {ROUTES} from '@constants/routes';
import {useErrorToast} from '@hooks/useErrorToast';
import {QuestionRow} from './QuestionRow';

export function QuestionsScreen({navigation}) {
  const {t} = useTranslation();
  const showErrorToast = useErrorToast();
  const query = useQuestions();
  const saveQuestion = useSaveQuestion();
  const openEditor = question =>
    navigation.navigate(ROUTES.questionEditor, {question});

  /** Returns undefined if no question is at targetIndex. */
  function getMoveHandler({id}, targetIndex) {
    const target = query.data[targetIndex];

    return (
      target &&
      (() =>
        saveQuestion.mutate(
          {id, order: target.order},
          {onError: showErrorToast},
        ))
    );
  }

  return (
    <Screen
      title={t('tabs.Questions')}
      subtitle={t('questions.subtitle')}
      actions={
        <HeaderAction
          isPrimary
          icon="plus"
          label={t('questions.add')}
          onPress={() => openEditor()}
        />
      }>
      <PagedList
        query={query}
        renderRow={(question, index) => (
          <QuestionRow
            question={question}
            onPress={() => openEditor(question)}
            onMoveUp={getMoveHandler(question, index - 1)}
            onMoveDown={getMoveHandler(question, index + 1)}
          />
        )}
        emptyState={
          <EmptyState
            icon="comment-question-outline"
            title={t('questions.empty.title')}
            message={t('questions.empty.message')}>
            <Button
              label={t('questions.empty.action')}
              onPress={() => openEditor()}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
