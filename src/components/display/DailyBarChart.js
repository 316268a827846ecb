import {View} from 'react-native';
import {SPACING} from '@constants/theme';
import {useFormatters} from '@hooks/useFormatters';
import {createStyleHook, useTheme} from '@providers/ThemeProvider';
import {formatHoursMinutes} from '@utils/durations';
import {AppText} from './AppText';

// Keeps a period of short days from filling the chart.
const MIN_SCALE_SECONDS = 8 * 3600;
const MIN_BAR_HEIGHT = 4;
const MAX_WEEKDAY_LABEL_COUNT = 7;
const MAX_DAY_LABEL_COUNT = 16;

/**
 * One bar a day, with overtime and double time stacked on top.
 *
 * @param {object} props
 * @param {{date: string, workedSeconds: number, overtimeSeconds?: number, doubleTimeSeconds?: number}[]} props.days
 */
export function DailyBarChart({days, height = 100}) {
  const styles = useStyles();
  const {formatDate, formatWeekday} = useFormatters();
  const isWeek = days.length <= MAX_WEEKDAY_LABEL_COUNT;
  const labelInterval = days.length > MAX_DAY_LABEL_COUNT ? 5 : 1;
  const scaleSeconds = Math.max(
    MIN_SCALE_SECONDS,
    ...days.map(day => day.workedSeconds),
  );
  const description = days
    .map(
      day =>
        `${formatDate(day.date)}: ${formatHoursMinutes(day.workedSeconds)}`,
    )
    .join('; ');

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      style={[styles.chart, isWeek && styles.weekChart]}>
      {days.map((day, index) => (
        <View key={day.date} style={styles.column}>
          <View style={[styles.track, {height}]}>
            <Bar
              day={day}
              height={(height * day.workedSeconds) / scaleSeconds}
            />
          </View>
          {index % labelInterval === 0 && (
            <AppText
              variant="caption"
              color="secondaryText"
              maxFontSizeMultiplier={isWeek ? 1.3 : 1}
              isCentered
              style={styles.label}>
              {isWeek ? formatWeekday(day.date) : Number(day.date.slice(-2))}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}

function Bar({day, height}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const {workedSeconds, overtimeSeconds = 0, doubleTimeSeconds = 0} = day;
  const secondsByColor = {
    dangerFill: doubleTimeSeconds,
    overtime: overtimeSeconds,
    primary: workedSeconds - overtimeSeconds - doubleTimeSeconds,
  };
  return (
    <View style={[styles.bar, {height: Math.max(MIN_BAR_HEIGHT, height)}]}>
      {Object.entries(secondsByColor).map(([color, seconds]) => (
        <View
          key={color}
          style={{flexGrow: seconds, backgroundColor: colors[color]}}
        />
      ))}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  chart: {flexDirection: 'row', gap: SPACING.xs},
  weekChart: {gap: SPACING.md},
  column: {flex: 1, minWidth: 0, alignItems: 'center', gap: SPACING.xs},
  track: {width: '100%', maxWidth: 56, justifyContent: 'flex-end'},
  bar: {overflow: 'hidden', borderRadius: 6, backgroundColor: colors.border},
  // Wider than a narrow column, so that the label does not wrap.
  label: {width: 48, fontSize: 12},
}));
