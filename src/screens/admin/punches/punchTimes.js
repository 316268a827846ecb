import moment from 'moment-timezone';
import {DATE_FORMAT, TIME_FORMAT} from '@utils/formatters';

const LOCAL_FORMAT = `${DATE_FORMAT}T${TIME_FORMAT}`;

/**
 * Returns the ISO instants at which clocks in timeZone show date and time: two
 * in the hour that a daylight saving change repeats, none in the hour it skips.
 */
export function listInstants({date, time}, timeZone) {
  if (!date || !time) {
    return [];
  }
  const localText = `${date}T${time}`;
  const offsets = [-1, 1].map(dayCount =>
    moment.tz(localText, timeZone).add(dayCount, 'days').utcOffset(),
  );
  return [...new Set(offsets)]
    .map(offset => moment.utc(localText).subtract(offset, 'minutes'))
    .filter(
      instant =>
        moment.tz(instant, timeZone).format(LOCAL_FORMAT) === localText,
    )
    .map(instant => instant.toISOString());
}

/** Returns the form's {date, time, occurrenceIndex} for an instant. */
export function splitInstant(instant, timeZone) {
  const [date, time] = moment
    .tz(instant, timeZone)
    .format(LOCAL_FORMAT)
    .split('T');
  const occurrenceIndex = listInstants({date, time}, timeZone).findIndex(
    candidate => moment(candidate).isSame(instant, 'minute'),
  );
  return {date, time, occurrenceIndex};
}

/**
 * Returns the instant of the form's values. Within the minute of originalTime
 * it returns originalTime, whose seconds the form does not show.
 */
export function resolveInstant(values, timeZone, originalTime) {
  const instants = listInstants(values, timeZone);
  const instant = instants[values.occurrenceIndex] ?? instants[0];
  const isUnchanged =
    originalTime && moment(instant).isSame(originalTime, 'minute');
  return isUnchanged ? originalTime : instant;
}
