import {addDays} from '@utils/formatters';

/** @typedef {{date: string, start: string, end: string, jobId: string | null}} Shift */

const FINAL_PERIOD_MS = 2 * 60 * 60 * 1000;

export function isOvernightShift({start, end}) {
  return end < start;
}

/** Returns the shift with startTime and endTime, in epoch milliseconds. */
function addShiftTimes(shift, {getInstant}) {
  const endDate = addDays(shift.date, isOvernightShift(shift) ? 1 : 0);
  return {
    ...shift,
    startTime: Date.parse(getInstant(shift.date, shift.start)),
    endTime: Date.parse(getInstant(endDate, shift.end)),
  };
}

/**
 * Returns the shift in progress, or else the day's next, or else the one that
 * ended last today. While working, a shift that just ended comes first.
 *
 * @param {Shift[]} shifts Ordered by start.
 */
export function findRelevantShift(shifts, {status}, time, formatters) {
  const today = formatters.getLocalDate(time);
  const todayShifts = shifts
    .filter(
      shift =>
        shift.date === today ||
        (isOvernightShift(shift) && addDays(shift.date, 1) === today),
    )
    .map(shift => addShiftTimes(shift, formatters));
  const graceMs = status === 'off' ? 0 : FINAL_PERIOD_MS;
  return (
    todayShifts.find(shift => shift.endTime + graceMs > time) ??
    todayShifts.at(-1) ??
    null
  );
}

/** Returns the punch type that the Action screen emphasizes. */
export function predictPunchType({status, lastPunchType}, shift, time) {
  if (status !== 'working') {
    return status === 'off' ? 'in' : 'breakEnd';
  }
  const isMidShift = shift && shift.endTime - time > FINAL_PERIOD_MS;
  return isMidShift && lastPunchType === 'in' ? 'breakStart' : 'out';
}
