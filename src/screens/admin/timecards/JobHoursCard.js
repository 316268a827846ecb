import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Card} from '@components/cards/Card';
import {AppText} from '@components/display/AppText';
import {ProgressBar} from '@components/feedback/ProgressBar';
import {Row} from '@components/layout/Row';
import {SPACING} from '@constants/theme';
import {createStyleHook} from '@providers/ThemeProvider';
import {formatHoursMinutes} from '@utils/durations';

/** @param {{timecard: import('@api/timecards').TimecardDetail}} props */
export function JobHoursCard({timecard}) {
  const {t} = useTranslation();
  const styles = useStyles();
  if (timecard.jobTotals.length === 0) {
    return null;
  }
  return (
    <Card title={t('timecards.jobs.title')}>
      {timecard.jobTotals.map(({job, workedSeconds}) => {
        const name = job?.name ?? t('jobs.none');
        return (
          <View key={job?.id ?? 'none'} style={styles.job}>
            <Row>
              <AppText style={styles.name}>{name}</AppText>
              <AppText variant="button">
                {formatHoursMinutes(workedSeconds)}
              </AppText>
            </Row>
            <ProgressBar
              label={name}
              percent={(100 * workedSeconds) / timecard.workedSeconds}
            />
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = createStyleHook(() => ({
  job: {gap: SPACING.xs},
  name: {flex: 1},
}));
