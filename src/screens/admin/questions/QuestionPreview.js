import {useState} from 'react';
import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Card} from '@components/cards/Card';
import {AppText} from '@components/display/AppText';
import {Banner} from '@components/feedback/Banner';
import {QuestionPrompt} from '@components/inputs/QuestionPrompt';
import {TextField} from '@components/inputs/TextField';
import {RADII, SPACING} from '@constants/theme';
import {createStyleHook} from '@providers/ThemeProvider';

/** Shows `question` as the kiosk does, and whether the selected answer is flagged. */
export function QuestionPreview({question}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const [answer, setAnswer] = useState('');
  const text = question.text.trim() || t('questions.preview.placeholder');
  return (
    <Card title={t('questions.preview.title')}>
      <View style={styles.tablet}>
        <QuestionPrompt
          isCompact
          question={{...question, text}}
          value={answer}
          onChange={setAnswer}>
          <TextField
            aria-label={t('questions.preview.answer')}
            placeholder={t('questions.preview.answer')}
            multiline
            value={answer}
            onChange={setAnswer}
          />
        </QuestionPrompt>
      </View>
      {question.flaggedAnswers.includes(answer) ? (
        <Banner
          tone="warning"
          icon="flag-outline"
          variant="caption"
          message={t('questions.preview.flagged')}
        />
      ) : (
        <AppText variant="caption" color="secondaryText">
          {t('questions.preview.hint')}
        </AppText>
      )}
    </Card>
  );
}

const useStyles = createStyleHook(colors => ({
  tablet: {
    padding: SPACING.lg,
    borderRadius: RADII.card,
    borderWidth: SPACING.xs,
    borderColor: colors.controlBorder,
    backgroundColor: colors.background,
  },
}));
