import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/buttons/Button';
import {AppText} from '@components/display/AppText';
import {Row} from '@components/layout/Row';
import {RADII, SPACING} from '@constants/theme';
import {useFormatters} from '@hooks/useFormatters';
import {createStyleHook} from '@providers/ThemeProvider';
import {addDays} from '@utils/formatters';
import {formatWorkedTime} from '../common/formatWorkedTime';
import {Statistic} from '../common/Statistic';
import {useKioskLayout} from '../common/useKioskLayout';

const UNKNOWN_VALUE = '–';

export function DaySummary({shift, schedule, hours, time, onMissedPunch}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {isTablet, hasTwoPanes} = useKioskLayout();
  const {formatShiftTimes, formatDateTime, getLocalDate} = useFormatters();
  const today = getLocalDate(time);
  const isWide = isTablet || hasTwoPanes;
  const gap = hasTwoPanes ? SPACING.xxxl : SPACING.xl;
  const variant = isTablet ? 'title' : 'heading';

  function formatShift() {
    if (shift) {
      return formatShiftTimes(shift);
    }
    return schedule.data ? t('kiosk.action.noShift') : UNKNOWN_VALUE;
  }

  // Cached totals of an earlier day or week would be wrong under these labels.
  const isSameDay = hours.data && getLocalDate(hours.updatedAt) === today;
  const isSameWeek = hours.data && today < addDays(hours.data.workweekStart, 7);

  const missedPunchButton = (
    <Button
      variant="text"
      size={isTablet ? 'large' : 'small'}
      label={t('kiosk.missed.title')}
      onPress={onMissedPunch}
    />
  );

  return (
    <View style={[styles.card, isWide && styles.wideCard]}>
      <View style={isWide && styles.content}>
        {/* Wrapping on a phone would move the punch tiles when the values load. */}
        <Row isWrapping={isWide} gap={gap} style={!isWide && styles.stacked}>
          <Statistic
            variant={variant}
            label={t('kiosk.action.todayShift')}
            value={formatShift()}
          />
          <Row gap={gap} isWrapping style={styles.totals}>
            <Statistic
              variant={variant}
              label={t('kiosk.action.workedToday')}
              value={
                isSameDay
                  ? formatWorkedTime(t, hours.data.todaySeconds)
                  : UNKNOWN_VALUE
              }
            />
            <Statistic
              variant={variant}
              label={t('kiosk.action.thisWeek')}
              value={
                isSameWeek
                  ? formatWorkedTime(t, hours.data.weekSeconds)
                  : UNKNOWN_VALUE
              }
            />
          </Row>
        </Row>
        {hours.isStale && hours.data && (
          <AppText variant="caption" color="warning">
            {t('common.lastUpdated', {time: formatDateTime(hours.updatedAt)})}
          </AppText>
        )}
      </View>
      {isWide ? (
        missedPunchButton
      ) : (
        <View style={styles.link}>{missedPunchButton}</View>
      )}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  card: {
    padding: SPACING.lg,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  wideCard: {flexDirection: 'row', alignItems: 'center', paddingLeft: 28},
  content: {flex: 1},
  stacked: {flexDirection: 'column', alignItems: 'stretch'},
  totals: {flexShrink: 1},
  link: {alignSelf: 'flex-start', margin: -SPACING.sm, marginTop: 0},
}));
