import uuid from 'react-native-uuid';

// The measured clock offset varies with network delay, and between tablets.
const MAX_ORDER_ADJUSTMENT_MS = 60_000;

/**
 * What the associate has entered for a punch that is not recorded yet.
 *
 * @typedef {object} PunchDraft
 * @property {string[]} types One type, or breakEnd and out for a clock-out on break.
 * @property {import('@api/schema').components['schemas']['QuestionResponse'][]} questions
 * @property {Record<string, string>} [answers] By question id.
 * @property {string} [jobId] The job of a transfer.
 * @property {string} [scheduledJobId] Shown for a clock-in; the server assigns the job itself.
 * @property {string} [reportedTime]
 * @property {string | null} [photo] Base64, or null if a photo was required and failed.
 */

function buildAnswers({questions, answers = {}}, type) {
  return questions
    .filter(
      ({id, appliesTo}) => appliesTo.includes(type) && answers[id]?.trim(),
    )
    .map(({id, text, flaggedAnswers}) => ({
      questionId: id,
      questionText: text,
      answer: answers[id].trim(),
      flagged: flaggedAnswers.includes(answers[id]),
    }));
}

/** Returns the offset, raised if its jitter would place a punch before the associate's last. */
function adjustOffset({deviceTime, offsetMs}, lastPunchTime) {
  const deficitMs = Date.parse(lastPunchTime) + 1 - (deviceTime + offsetMs);
  const isJitter = deficitMs > 0 && deficitMs <= MAX_ORDER_ADJUSTMENT_MS;
  return isJitter ? offsetMs + deficitMs : offsetMs;
}

/**
 * @param {{draft: PunchDraft, associate, method, settings, clockReading}} options
 * @returns {import('@api/schema').components['schemas']['PunchCreate'][]}
 */
export function buildPunches({
  draft,
  associate,
  method,
  settings,
  clockReading,
}) {
  const {deviceTime, lastContactTime} = clockReading;
  return draft.types.map((type, index) => ({
    id: uuid.v4(),
    associateId: associate.id,
    type,
    method,
    deviceTime: new Date(deviceTime).toISOString(),
    clockOffsetMs: adjustOffset(clockReading, associate.lastPunchTime),
    lastContactTime: lastContactTime && new Date(lastContactTime).toISOString(),
    reportedTime: draft.reportedTime,
    jobId: draft.jobId,
    answers: buildAnswers(draft, type),
    photoMissing: draft.photo === null && index === draft.types.length - 1,
    minBreakMinutes: settings.minBreakMinutes,
    maxShiftHours: settings.maxShiftHours,
  }));
}

/** Returns the ISO instant that the server will use as the punch's punchTime. */
export function getPunchTime({reportedTime, deviceTime, clockOffsetMs = 0}) {
  return new Date(
    reportedTime ?? Date.parse(deviceTime) + clockOffsetMs,
  ).toISOString();
}
