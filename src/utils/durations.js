/** Rounds seconds to the nearest minute and returns {hours, minutes}. */
export function splitDuration(seconds) {
  const totalMinutes = Math.round(seconds / 60);
  return {hours: Math.floor(totalMinutes / 60), minutes: totalMinutes % 60};
}

/** Formats 153000 as "42:30". */
export function formatHoursMinutes(seconds) {
  const {hours, minutes} = splitDuration(seconds);
  return `${hours}:${String(minutes).padStart(2, '0')}`;
}
