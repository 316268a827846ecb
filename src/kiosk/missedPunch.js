import {addDays} from '@utils/formatters';

const DATE_OPTION_COUNT = 3;

/**
 * Returns the local dates on which the missing punch can lie: the latest days
 * for a clock-in, otherwise the first days after the last known punch.
 */
export function listReportableDates(type, lastPunchDate, today) {
  const firstDate =
    type === 'in' ? addDays(today, 1 - DATE_OPTION_COUNT) : lastPunchDate;
  return Array.from({length: DATE_OPTION_COUNT}, (_, index) =>
    addDays(firstDate, index),
  ).filter(date => date <= today && date >= (lastPunchDate ?? date));
}

/** Splits keypad digits into hour and minute text: 8, 830 and 1630 are 8:00, 8:30 and 16:30. */
export function splitTimeDigits(digits) {
  return digits.length <= 2
    ? {hourText: digits, minuteText: '00'}
    : {hourText: digits.slice(0, -2), minuteText: digits.slice(-2)};
}

/**
 * Returns HH:mm, or null if the input is not a time. On a 12-hour clock, an
 * hour from 1 to 12 needs a meridiem.
 *
 * @param {'am' | 'pm' | null} meridiem
 */
export function parseTimeDigits(digits, meridiem, isTwelveHourClock) {
  const {hourText, minuteText} = splitTimeDigits(digits);
  let hour = Number(hourText);
  if (digits === '' || hour > 23 || Number(minuteText) > 59) {
    return null;
  }
  if (isTwelveHourClock && hour >= 1 && hour <= 12) {
    if (!meridiem) {
      return null;
    }
    hour = (hour % 12) + (meridiem === 'pm' ? 12 : 0);
  }
  return `${String(hour).padStart(2, '0')}:${minuteText}`;
}

/** @returns {'beforeLastPunch' | 'inFuture' | null} */
export function findReportedTimeError(reportedTime, lastPunchTime, time) {
  if (Date.parse(reportedTime) > time) {
    return 'inFuture';
  }
  return Date.parse(reportedTime) <= Date.parse(lastPunchTime)
    ? 'beforeLastPunch'
    : null;
}
