import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Card} from '@components/cards/Card';
import {AppText} from '@components/display/AppText';
import {Pill} from '@components/display/Pill';
import {Row} from '@components/layout/Row';
import {createStyleHook} from '@providers/ThemeProvider';
import {formatAnswer} from './punchText';

export function PunchAnswersCard({answers}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Card title={t('punches.detail.answers')}>
      {answers.map(({questionText, answer, flagged}, index) => (
        <Row key={index}>
          <View style={styles.text}>
            <AppText color="secondaryText">{questionText}</AppText>
            <AppText variant="bodyStrong">{formatAnswer(t, answer)}</AppText>
          </View>
          {flagged && <Pill label={t('punches.flagged')} tone="warning" />}
        </Row>
      ))}
    </Card>
  );
}

const useStyles = createStyleHook(() => ({text: {flex: 1}}));
