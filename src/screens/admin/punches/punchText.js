import moment from 'moment-timezone';

// The most important reason comes first.
const REASONS = [
  'duplicate_punch',
  'invalid_transition',
  'associate_inactive',
  'flagged_answer',
  'clock_skew',
  'self_reported',
  'early_break_end',
  'photo_missing',
  'delayed_sync',
];

/**
 * Returns the punch's reject reason and flag reasons.
 *
 * @param {import('@api/punches').Punch} punch
 * @returns {{code: string, tone: 'danger' | 'warning'}[]}
 */
export function listReasons({rejectReason, flagReasons}) {
  return REASONS.filter(
    code => code === rejectReason || flagReasons.includes(code),
  ).map(code => ({code, tone: code === rejectReason ? 'danger' : 'warning'}));
}

export function formatAnswer(t, answer) {
  return ['yes', 'no'].includes(answer) ? t(`answers.${answer}`) : answer;
}

/** Returns the type and time, such as "Clock in, Mon, Jan 11 · 8:00 AM". */
export function formatPunch(t, formatters, {type, punchTime}) {
  return `${t(`punches.types.${type}`)}, ${formatters.formatDateTime(punchTime)}`;
}

/** Returns the values that the summaries and explanations of reasons interpolate. */
export function buildReasonValues(t, formatters, punch, previousPunchTime) {
  const flaggedAnswer = punch.answers.find(answer => answer.flagged);
  return {
    type: t(`punches.types.${punch.type}`),
    time: formatters.formatDateTime(punch.punchTime),
    deviceTime: formatters.formatDateTime(punch.deviceTime),
    breakMinutes: moment(punch.punchTime).diff(previousPunchTime, 'minutes'),
    minBreakMinutes: punch.minBreakMinutes,
    question: flaggedAnswer?.questionText,
    answer: formatAnswer(t, flaggedAnswer?.answer),
  };
}

/** Returns the destination of a transfer, or else where the punch was made. */
export function formatPunchSource(t, punch) {
  if (punch.type === 'transfer') {
    return t('punches.transferTo', {job: punch.job.name});
  }
  return punch.device?.label ?? t('punches.methods.admin');
}
