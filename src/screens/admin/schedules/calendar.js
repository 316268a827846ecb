// A date is YYYY-MM-DD. A weekday is 0 for Sunday to 6 for Saturday.
import moment from 'moment-timezone';
import {addDays} from '@utils/formatters';

export function getWeekday(date) {
  return moment.utc(date).day();
}

function listDates(firstDate, dayCount) {
  return Array.from({length: dayCount}, (_, index) =>
    addDays(firstDate, index),
  );
}

/** Returns the seven dates of the week that contains `date`. */
export function listWeekDates(date, firstWeekday) {
  const offset = (getWeekday(date) - firstWeekday + 7) % 7;
  return listDates(addDays(date, -offset), 7);
}

export function countSeriesShifts({date, untilDate, weekdays}) {
  const dayCount = moment.utc(untilDate).diff(moment.utc(date), 'days') + 1;
  return listDates(date, dayCount).filter(day =>
    weekdays.includes(getWeekday(day)),
  ).length;
}

export function isOvernight({start, end}) {
  return end < start;
}

/** Returns the elapsed hours to two decimals, allowing for daylight saving time. */
export function sumShiftHours(shifts, timeZone) {
  const parseTime = (date, time) => moment.tz(`${date}T${time}`, timeZone);
  const hours = shifts.reduce((total, shift) => {
    const endDate = addDays(shift.date, isOvernight(shift) ? 1 : 0);
    const startTime = parseTime(shift.date, shift.start);
    return total + parseTime(endDate, shift.end).diff(startTime, 'hours', true);
  }, 0);
  return Math.round(hours * 100) / 100;
}
