import {useState} from 'react';
import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/buttons/Button';
import {AppText} from '@components/display/AppText';
import {Banner} from '@components/feedback/Banner';
import {ProgressBar} from '@components/feedback/ProgressBar';
import {QuestionPrompt} from '@components/inputs/QuestionPrompt';
import {Row} from '@components/layout/Row';
import {KIOSK_SCREENS} from '@constants/routes';
import {useKiosk} from '@providers/KioskProvider';
import {createStyleHook} from '@providers/ThemeProvider';
import {ButtonBar} from '../common/ButtonBar';
import {EntryDisplay} from '../common/EntryDisplay';
import {KioskScreen} from '../common/KioskScreen';
import {TextKeyboard} from '../common/TextKeyboard';
import {useKioskLayout} from '../common/useKioskLayout';

const MAX_ANSWER_LENGTH = 200;

export function AttestationScreen({visit, associate}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {isSpacious} = useKioskLayout();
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
        <Banner
          tone="danger"
          variant="kioskLabel"
          message={t('kiosk.attestation.required')}
        />
      )}
      <ButtonBar isAlwaysRow>
        <Button
          size="large"
          variant="secondary"
          label={t('common.back')}
          onPress={index > 0 ? showPreviousQuestion : actions.leaveScreen}
        />
        {!question.required && (
          <Button
            size="large"
            variant="secondary"
            label={t('kiosk.attestation.skip')}
            onPress={() => submitAnswer('')}
          />
        )}
        <Button
          size="large"
          label={t(
            isLast ? 'kiosk.attestation.submit' : 'kiosk.attestation.next',
          )}
          onPress={() => submitAnswer(answer)}
        />
      </ButtonBar>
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
