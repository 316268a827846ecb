import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {AppText} from '@components/display/AppText';
import {useFormatters} from '@hooks/useFormatters';
import {useKiosk} from '@providers/KioskProvider';
import {createStyleHook} from '@providers/ThemeProvider';
import {joinDetails} from '@utils/joinDetails';
import {formatWorkedTime} from '../common/formatWorkedTime';
import {KioskScreen} from '../common/KioskScreen';
import {useKioskLayout} from '../common/useKioskLayout';
import {DayColumns} from './DayColumns';
import {HoursSummary} from './HoursSummary';
import {ResourceContent} from './ResourceContent';

export function HoursScreen({associate, hours}) {
  const {t} = useTranslation();
  const {getLocalDate, formatDateRange} = useFormatters();
  const styles = useStyles();
  const {isTablet, hasTwoPanes, gap} = useKioskLayout();
  const today = getLocalDate(useKiosk().runtime.clock.getTime());
  const period =
    hours.data && formatDateRange(hours.data.rangeStart, hours.data.rangeEnd);

  function renderHours({dailyTotals, ...totals}) {
    const secondsByDate = new Map(
      dailyTotals.map(day => [day.date, day.workedSeconds]),
    );
    return (
      <View style={[hasTwoPanes && styles.twoPanes, {gap}]}>
        <HoursSummary
          totals={totals}
          style={hasTwoPanes && styles.summaryPane}
        />
        <DayColumns
          style={hasTwoPanes && styles.daysPane}
          dates={[...secondsByDate.keys()]}
          today={today}
          renderDay={date => (
            <AppText
              variant={isTablet ? 'kioskLabel' : 'bodyStrong'}
              color={secondsByDate.get(date) > 0 ? 'text' : 'secondaryText'}>
              {secondsByDate.get(date) > 0
                ? formatWorkedTime(t, secondsByDate.get(date))
                : '–'}
            </AppText>
          )}
        />
      </View>
    );
  }

  return (
    <KioskScreen
      title={t('kiosk.hours.title')}
      subtitle={joinDetails([associate.displayName, period])}>
      <ResourceContent resource={hours}>{renderHours}</ResourceContent>
    </KioskScreen>
  );
}

const useStyles = createStyleHook(() => ({
  twoPanes: {flexDirection: 'row', alignItems: 'flex-start'},
  daysPane: {flex: 1},
  summaryPane: {width: '34%'},
}));
