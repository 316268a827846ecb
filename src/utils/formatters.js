import moment from 'moment-timezone';
import 'moment/locale/es';

// Importing a locale makes it the default.
moment.locale('en');
// By default, 45 minutes is already "an hour" and 22 hours "a day".
moment.relativeTimeThreshold('m', 60);
moment.relativeTimeThreshold('h', 24);

export const DATE_FORMAT = 'YYYY-MM-DD';
export const TIME_FORMAT = 'HH:mm';

const DISPLAY_FORMATS = {
  en: {
    // The no-break space keeps AM or PM on the line of its time.
    time: 'h:mm\u00A0A',
    monthDay: 'MMM D',
    date: 'ddd, MMM D',
    dateWithYear: 'ddd, MMM D, YYYY',
    longDate: 'dddd, MMMM D',
  },
  es: {
    time: 'H:mm',
    monthDay: 'D MMM',
    date: 'ddd D MMM',
    dateWithYear: 'ddd D MMM YYYY',
    longDate: 'dddd, D [de] MMMM',
  },
};

export function addDays(localDate, dayCount) {
  return moment.utc(localDate).add(dayCount, 'days').format(DATE_FORMAT);
}

function capitalize(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/**
 * Formats in the organization's time zone. A `value` is an ISO instant, epoch
 * milliseconds, or a local date (YYYY-MM-DD); a `localTime` is HH:mm.
 */
export function createFormatters(language, timeZone) {
  const formats = DISPLAY_FORMATS[language];
  const parseValue = value => moment.tz(value, timeZone).locale(language);
  const formatValue = (value, pattern) =>
    capitalize(parseValue(value).format(pattern));

  const formatTime = value => formatValue(value, formats.time);
  const formatLocalTime = localTime =>
    moment.utc(localTime, TIME_FORMAT).locale(language).format(formats.time);

  const isCurrentYear = value => parseValue(value).isSame(Date.now(), 'year');
  const formatDate = value =>
    formatValue(
      value,
      isCurrentYear(value) ? formats.date : formats.dateWithYear,
    );
  const formatMonthDay = value => formatValue(value, formats.monthDay);

  /** Adds the year of lastDate unless it is the current one. */
  function formatDateRange(firstDate, lastDate) {
    const range = `${formatMonthDay(firstDate)} – ${formatMonthDay(lastDate)}`;
    return isCurrentYear(lastDate)
      ? range
      : `${range}, ${formatValue(lastDate, 'YYYY')}`;
  }

  return {
    timeZone,
    formatTime,
    formatLocalTime,
    formatDate,
    formatLongDate: value => formatValue(value, formats.longDate),
    formatMonthDay,
    formatDateRange,
    formatWeekday: value => formatValue(value, 'ddd'),
    formatDateTime: value => `${formatDate(value)} · ${formatTime(value)}`,
    formatRelativeTime: value => parseValue(value).fromNow(),
    formatShiftTimes: ({start, end}) =>
      `${formatLocalTime(start)} – ${formatLocalTime(end)}`,
    getLocalDate: value => parseValue(value).format(DATE_FORMAT),
    getLocalTime: value => parseValue(value).format(TIME_FORMAT),
    /** Returns the ISO instant of a wall-clock date and time. */
    getInstant: (localDate, localTime) =>
      parseValue(`${localDate}T${localTime}`).toISOString(),
  };
}
