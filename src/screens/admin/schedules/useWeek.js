import {useSettings} from '@api/settings';
import {useCurrentTime} from '@hooks/useCurrentTime';
import {useFormatters} from '@hooks/useFormatters';
import {listWeekDates} from './calendar';

const MINUTE_MS = 60_000;

/** Returns the organization's workweek that contains `date`, or today without it. */
export function useWeek(date) {
  const {getLocalDate, formatMonthDay} = useFormatters();
  const {workweekStartDay} = useSettings().data;
  const today = getLocalDate(useCurrentTime(MINUTE_MS));
  const selectedDate = date ?? today;
  const dates = listWeekDates(selectedDate, workweekStartDay);
  const range = `${formatMonthDay(dates[0])} – ${formatMonthDay(dates[6])}`;
  const year = dates[6].slice(0, 4);
  const label = today.startsWith(year) ? range : `${range}, ${year}`;
  return {today, selectedDate, dates, label};
}
