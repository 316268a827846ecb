import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Card} from '@components/cards/Card';
import {AppText} from '@components/display/AppText';
import {SPACING} from '@constants/theme';
import {useFormatters} from '@hooks/useFormatters';
import {createStyleHook} from '@providers/ThemeProvider';
import {useKioskLayout} from '../common/useKioskLayout';

const MAX_SINGLE_COLUMN_COUNT = 7;

/** One row for each date, in two columns if the screen is wide and the list long. */
export function DayColumns({dates, today, renderDay, style}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatDate} = useFormatters();
  const {hasTwoPanes, isTablet, gap} = useKioskLayout();
  const splitIndex = Math.ceil(dates.length / 2);
  const columns =
    hasTwoPanes && dates.length > MAX_SINGLE_COLUMN_COUNT
      ? [dates.slice(0, splitIndex), dates.slice(splitIndex)]
      : [dates];
  return (
    <View style={[styles.columns, {gap}, style]}>
      {columns.map(columnDates => (
        <Card key={columnDates[0]} hasRows style={styles.column}>
          {columnDates.map((date, index) => (
            <View
              key={date}
              accessible
              style={[
                styles.day,
                isTablet && styles.tabletDay,
                index > 0 && styles.divider,
                date === today && styles.today,
              ]}>
              <AppText
                variant={isTablet ? 'kioskLabel' : 'bodyStrong'}
                color={date === today ? 'info' : 'text'}>
                {date === today ? t('kiosk.today') : formatDate(date)}
              </AppText>
              <View style={styles.value}>{renderDay(date)}</View>
            </View>
          ))}
        </Card>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  columns: {flexDirection: 'row', alignItems: 'flex-start'},
  column: {flex: 1},
  day: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  tabletDay: {minHeight: 67, paddingHorizontal: SPACING.xl},
  divider: {borderTopWidth: 1, borderTopColor: colors.border},
  today: {backgroundColor: colors.infoTint},
  value: {flex: 1, alignItems: 'flex-end', gap: SPACING.xs},
}));
