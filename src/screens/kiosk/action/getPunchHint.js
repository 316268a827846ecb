import {getRemainingBreakMs} from '@kiosk/transitions';

function getShiftHint(t, formatTime, boundary, boundaryTime, time) {
  const tense = boundaryTime > time ? 'Upcoming' : 'Past';
  return t(`kiosk.hints.${boundary}${tense}`, {time: formatTime(boundaryTime)});
}

/** Returns the line below a punch tile's label. */
export function getPunchHint(
  type,
  {t, formatTime, associate, shift, settings, time},
) {
  const {minBreakMinutes} = settings;
  const remainingMinutes = Math.ceil(
    getRemainingBreakMs(associate, time, minBreakMinutes) / 60_000,
  );
  if (type === 'in' && shift?.endTime > time) {
    return getShiftHint(t, formatTime, 'start', shift.startTime, time);
  }
  if (type === 'out' && associate.status === 'break') {
    return t('kiosk.hints.outOnBreak');
  }
  if (type === 'out' && shift) {
    return getShiftHint(t, formatTime, 'end', shift.endTime, time);
  }
  if (type === 'breakStart' && minBreakMinutes > 0) {
    return t('kiosk.hints.minimumBreak', {minutes: minBreakMinutes});
  }
  if (type === 'breakEnd' && remainingMinutes > 0) {
    return t('kiosk.hints.remainingBreak', {minutes: remainingMinutes});
  }
  return t(`kiosk.hints.${type}`);
}
