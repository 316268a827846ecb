import {addDays} from '@utils/formatters';
import {isOvernight} from '../schedules/calendar';

function getLastDate(shift, today) {
  return shift.status === 'in_progress' ? today : shift.punches.at(-1).date;
}

/**
 * Returns each daily total with its scheduled shifts and the worked shifts that
 * overlap it, without the future days that have neither.
 *
 * @param {import('@api/timecards').TimecardDetail} timecard
 */
export function listTimecardDays(timecard, today) {
  return timecard.dailyTotals
    .map(day => ({
      ...day,
      shifts: timecard.shifts.filter(
        shift =>
          shift.punches[0].date <= day.date &&
          day.date <= getLastDate(shift, today),
      ),
      scheduledShifts: timecard.scheduledShifts.filter(
        shift => shift.date === day.date,
      ),
    }))
    .filter(day => day.date <= today || day.scheduledShifts.length > 0);
}

/** Formats the part of a worked shift that lies on `date`, such as "10:00 PM – midnight". */
export function formatShiftOnDate(t, formatTime, shift, date, today) {
  const formatBound = punch =>
    punch.date === date
      ? formatTime(punch.punchTime)
      : t('timecards.days.midnight');
  const getEnd = () => {
    if (shift.status === 'completed') {
      return formatBound(shift.punches.at(-1));
    }
    if (shift.status === 'in_progress') {
      return t(`timecards.days.${date === today ? 'now' : 'midnight'}`);
    }
    return t('timecards.days.noClockOut');
  };
  return `${formatBound(shift.punches[0])} – ${getEnd()}`;
}

/** Returns the date on which the shift of a missing_clock_out exception should have ended. */
export function getClockOutDate({shifts, scheduledShifts}, {punchId, date}) {
  const endsNextDay = scheduledShifts.some(
    shift => shift.date === date && isOvernight(shift),
  );
  const {punches} = shifts.find(shift => shift.punches[0].punchId === punchId);
  return endsNextDay ? addDays(date, 1) : punches.at(-1).date;
}
