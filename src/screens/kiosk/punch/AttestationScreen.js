import {useState} from 'react';
import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {AppText} from '@components/display/AppText';
import {ProgressBar} from '@components/feedback/ProgressBar';
import {QuestionPrompt} from '@components/inputs/QuestionPrompt';
import {Row} from '@components/layout/Row';
import {KIOSK_SCREENS} from '@constants/routes';
import {useKiosk} from '@providers/KioskProvider';
import {createStyleHook} from '@providers/ThemeProvider';
import {EntryDisplay} from '../common/EntryDisplay';
import {KioskBanner} from '../common/KioskBanner';
import {KioskScreen} from '../common/KioskScreen';
import {RowButton} from '../common/RowButton';
import {TextKeyboard} from '../common/TextKeyboard';
import {useKioskLayout} from '../common/useKioskLayout';

const MAX_ANSWER_LENGTH = 200;

export function AttestationScreen({visit, associate}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {isSpacious, gap} = useKioskLayout();
  const {actions} = useKiosk();
  const [index, setIndex] = useState(0);
  const [answers, setAnswers] = useState({});
  const [isAnswerMissing, setIsAnswerMissing] = useState(false);
  const {questions, types} = visit.draft;
  const question = questions[index];
  const answer = answers[question.id] ?? '';
  const isLast = index === questions.length - 1;
  const progressLabel = t('kiosk.attestation.progress', {
    number: index + 1,
    total: questions.length,
  });

  function setAnswer(value) {
    setIsAnswerMissing(false);
    setAnswers({...answers, [question.id]: value});
  }

  function submitAnswer(value) {
    if (question.required && !value.trim()) {
      setIsAnswerMissing(true);
    } else if (isLast) {
      actions.completeStep(KIOSK_SCREENS.attestation, {
        answers: {...answers, [question.id]: value},
      });
    } else {
      setAnswer(value);
      setIndex(index + 1);
    }
  }

  function showPreviousQuestion() {
    setIsAnswerMissing(false);
    setIndex(index - 1);
  }

  const footer = (
    <>
      {isAnswerMissing && (
        <KioskBanner tone="danger" message={t('kiosk.attestation.required')} />
      )}
      <Row gap={gap}>
        <RowButton
          variant="secondary"
          label={t('common.back')}
          onPress={index > 0 ? showPreviousQuestion : actions.leaveScreen}
        />
        {!question.required && (
          <RowButton
            variant="secondary"
            label={t('kiosk.attestation.skip')}
            onPress={() => submitAnswer('')}
          />
        )}
        <RowButton
          label={t(
            isLast ? 'kiosk.attestation.submit' : 'kiosk.attestation.next',
          )}
          onPress={() => submitAnswer(answer)}
        />
      </Row>
    </>
  );

  return (
    <KioskScreen
      key={question.id}
      title={t(`punchTypes.${types.at(-1)}`)}
      subtitle={associate.displayName}
      exitLabel={t('common.cancel')}
      footer={footer}>
      <Row>
        <AppText variant="bodyStrong" color="primaryText">
          {progressLabel}
        </AppText>
        <View style={styles.progress}>
          <ProgressBar
            label={progressLabel}
            percent={((index + 1) / questions.length) * 100}
          />
        </View>
      </Row>
      <View style={styles.question}>
        <QuestionPrompt
          question={question}
          value={answer}
          onChange={setAnswer}
          isCompact={!isSpacious}>
          <EntryDisplay
            value={answer}
            placeholder={t('kiosk.attestation.placeholder')}
            hasError={isAnswerMissing}
          />
          <TextKeyboard
            value={answer}
            onChange={setAnswer}
            maxLength={MAX_ANSWER_LENGTH}
          />
        </QuestionPrompt>
      </View>
    </KioskScreen>
  );
}

const useStyles = createStyleHook(() => ({
  progress: {flex: 1},
  question: {flexGrow: 1, justifyContent: 'center'},
}));
