import {memo} from 'react';
import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {AppText} from '@components/display/AppText';
import {SPACING} from '@constants/theme';
import {useFormatters} from '@hooks/useFormatters';
import {createStyleHook} from '@providers/ThemeProvider';
import {joinDetails} from '@utils/joinDetails';
import {sumShiftHours} from './calendar';
import {useNameColumnWidth} from './useNameColumnWidth';
import {WeekGridCell} from './WeekGridCell';

/**
 * Memoized, because each keystroke in the search field renders the list.
 *
 * @param {{schedule: import('@api/shifts').WeekSchedule}} props
 */
export const WeekGridRow = memo(function WeekGridRow({
  schedule,
  week,
  onOpenEditor,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {timeZone} = useFormatters();
  const width = useNameColumnWidth();
  const {shifts, ...associate} = schedule;
  const hours = t('schedules.hours', {hours: sumShiftHours(shifts, timeZone)});
  return (
    <View style={[styles.row, width > 0 && styles.horizontal]}>
      <View style={width > 0 ? [styles.nameColumn, {width}] : styles.nameLine}>
        <AppText variant="bodyStrong" numberOfLines={3} style={styles.name}>
          {associate.displayName}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {joinDetails([!associate.active && t('statuses.inactive'), hours])}
        </AppText>
      </View>
      <View style={[styles.horizontal, width > 0 && styles.cells]}>
        {week.dates.map(date => (
          <WeekGridCell
            key={date}
            associate={associate}
            date={date}
            isToday={date === week.today}
            shifts={shifts.filter(shift => shift.date === date)}
            onOpenEditor={shift => onOpenEditor({associate, date, shift})}
          />
        ))}
      </View>
    </View>
  );
});

const useStyles = createStyleHook(() => ({
  row: {padding: SPACING.xs},
  horizontal: {flexDirection: 'row'},
  nameColumn: {justifyContent: 'center', paddingHorizontal: SPACING.md},
  nameLine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  name: {flexShrink: 1},
  cells: {flex: 1},
}));
