import {ApiError} from '@api/ApiError';
import {getPunchTime} from '@kiosk/buildPunches';
import {getRow, listRows} from '../database';
import {buildPunch, expandPunch, storePunch} from '../punchHistory';
import {getLocalDateTime, listShifts} from './shifts';

const CLOCK_TOLERANCE_MS = 5 * 60_000;

function findClockFlag(
  {deviceTime, clockOffsetMs, lastContactTime},
  serverTime,
) {
  const correctedTime = Date.parse(deviceTime) + clockOffsetMs;
  const isSkewed =
    Math.abs(clockOffsetMs) > CLOCK_TOLERANCE_MS ||
    correctedTime > serverTime + CLOCK_TOLERANCE_MS ||
    correctedTime < Date.parse(lastContactTime) - CLOCK_TOLERANCE_MS;
  if (isSkewed) {
    return 'clock_skew';
  }
  return serverTime - correctedTime > CLOCK_TOLERANCE_MS
    ? 'delayed_sync'
    : null;
}

function markFlaggedAnswer({questions}, answer) {
  const flaggedAnswers = questions.get(answer.questionId)?.flaggedAnswers ?? [];
  return {
    ...answer,
    flagged: answer.flagged || flaggedAnswers.includes(answer.answer),
  };
}

/** Returns the job of the shift in progress, or else of the next shift that day. */
function findScheduledJobId(context, associateId, punchTime) {
  const localTime = getLocalDateTime(context.organization, punchTime);
  return listShifts(context, associateId).find(
    ({date, localEnd}) => date <= localTime && localTime < localEnd,
  )?.jobId;
}

function buildDevicePunch(context, {deactivatedAt}, body) {
  const {database, organization, device} = context;
  const time = Math.min(Date.parse(getPunchTime(body)), database.getTime());
  const answers = (body.answers ?? []).map(answer =>
    markFlaggedAnswer(organization, answer),
  );
  const scheduledJobId =
    body.type === 'in'
      ? findScheduledJobId(context, body.associateId, time)
      : null;
  return buildPunch(context, {
    ...body,
    deviceId: device.id,
    punchTime: new Date(time).toISOString(),
    jobId: body.jobId ?? scheduledJobId ?? null,
    answers,
    isAssociateInactive: time >= Date.parse(deactivatedAt),
    recordedFlagReasons: [
      answers.some(answer => answer.flagged) && 'flagged_answer',
      body.photoMissing && 'photo_missing',
      body.reportedTime && 'self_reported',
      findClockFlag(body, database.getTime()),
    ].filter(Boolean),
  });
}

function buildUnstoredResult(id, status, rejectReason) {
  return {
    id,
    status,
    rejectReason,
    stored: false,
    syncState: 'rejected',
    flagged: false,
    flagReasons: [],
  };
}

function recordPunch(context, body) {
  const {associates, jobs, punches} = context.organization;
  const associate = associates.get(body.associateId);
  const resentPunch = punches.get(body.id);
  if (!associate || (body.jobId && !jobs.has(body.jobId))) {
    return buildUnstoredResult(body.id, 404, 'not_found');
  }
  if (resentPunch && resentPunch.associateId !== associate.id) {
    return buildUnstoredResult(body.id, 409, 'punch_id_in_use');
  }
  const punch =
    resentPunch ??
    storePunch(
      context,
      buildDevicePunch(context, associate, {clockOffsetMs: 0, ...body}),
    );
  const acceptedStatus = resentPunch ? 200 : 201;
  return {
    ...expandPunch(punch),
    stored: true,
    status: punch.rejectReason ? 409 : acceptedStatus,
  };
}

function postPunch(context) {
  const result = recordPunch(context, context.body);
  if (result.rejectReason) {
    const message = `Punch ${result.id} was refused: ${result.rejectReason}`;
    throw new ApiError(result.status, {code: result.rejectReason, message});
  }
  return result;
}

/** Attaches the photo to the punch and its corrections, unless they have one. */
function storePhoto({organization, id, body}) {
  const {sequence} = getRow(organization, 'punches', id);
  listRows(organization, 'punches')
    .filter(punch => punch.sequence === sequence)
    .forEach(punch => (punch.photo ??= body));
}

export const punchHandlers = {
  'POST /punches': postPunch,
  'POST /punches/batch': context => ({
    results: context.body.punches.map(body => recordPunch(context, body)),
  }),
  'PUT /punches/{punch_id}/photo': storePhoto,
};
