import {useMemo} from 'react';
import {useSettings} from '@api/settings';
import {useCurrentTime} from '@hooks/useCurrentTime';
import {useFormatters} from '@hooks/useFormatters';
import {listWeekDates} from './calendar';

const CLOCK_INTERVAL_MS = 60_000;

/** Returns the organization's workweek that contains `date`, or today without it. */
export function useWeek(date) {
  const {getLocalDate, formatDateRange} = useFormatters();
  const {workweekStartDay} = useSettings().data;
  const today = getLocalDate(useCurrentTime(CLOCK_INTERVAL_MS));
  return useMemo(() => {
    const selectedDate = date ?? today;
    const dates = listWeekDates(selectedDate, workweekStartDay);
    const label = formatDateRange(dates[0], dates[6]);
    return {today, selectedDate, dates, label};
  }, [date, today, workweekStartDay, formatDateRange]);
}
