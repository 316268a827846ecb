import {splitDuration} from '@utils/durations';

/** Returns a duration such as "8 h 03 min". */
export function formatWorkedTime(t, seconds) {
  const {hours, minutes} = splitDuration(seconds);
  return t('kiosk.duration', {
    hours,
    minutes: String(minutes).padStart(2, '0'),
  });
}
