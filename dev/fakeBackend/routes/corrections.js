import uuid from 'react-native-uuid';
import {ApiError} from '@api/ApiError';
import {getRow} from '../database';
import {createConflictError, createValidationError} from '../errors';
import {components} from '../openApi';
import {
  buildPunch,
  expandPunch,
  findPreviousPunch,
  replayHistory,
  storePunch,
} from '../punchHistory';
import {serializeValue} from '../schemas';

const EDITABLE_FIELDS = [
  'punchTime',
  'type',
  'jobId',
  'voided',
  'isAssociateInactive',
];
const TIME_FLAG_REASONS = ['clock_skew', 'delayed_sync', 'self_reported'];
const TYPES_WITH_JOB = ['in', 'transfer'];

const normalizeInstant = instant => new Date(instant).toISOString();

function validateValues({organization, punchTime, serverTime, type, jobId}) {
  if (punchTime > serverTime) {
    const message = `punchTime must not be later than ${serverTime}, got ${punchTime}`;
    throw new ApiError(422, {
      code: 'punch_in_future',
      message,
      fieldErrors: {punchTime: message},
    });
  }
  if (jobId) {
    getRow(organization, 'jobs', jobId);
  } else if (type === 'transfer') {
    throw createValidationError({jobId: 'is required when type is transfer'});
  }
}

/** Returns the other punches that punch would make rejected. Throws if it would be rejected itself. */
function listNewlyRejected(punch, original) {
  const {punches} = getRow(punch.organization, 'associates', punch.associateId);
  const rejections = replayHistory([
    ...punches.filter(other => other !== original),
    punch,
  ]).outcomes.filter(
    outcome => outcome.rejectReason && !outcome.punch.rejectReason,
  );
  const rejectReason = rejections.find(
    outcome => outcome.punch === punch,
  )?.rejectReason;
  if (rejectReason) {
    throw createConflictError(
      rejectReason,
      `A punch with type=${punch.type}, punchTime=${punch.punchTime} would be rejected as ${rejectReason}`,
      {
        conflictingPunch: serializeValue(
          components.schemas.PunchResponse,
          findPreviousPunch(punch),
        ),
      },
    );
  }
  return rejections.map(outcome =>
    expandPunch({...outcome.punch, rejectReason: outcome.rejectReason}),
  );
}

function appendPunch(context, fields, original) {
  const {database, admin, query} = context;
  const punch = buildPunch(context, {
    ...fields,
    id: uuid.v4(),
    serverTime: database.getInstant(),
    jobId: (TYPES_WITH_JOB.includes(fields.type) && fields.jobId) || null,
    createdBy: admin,
    rejectReason: null,
  });
  validateValues(punch);
  const newlyRejected = listNewlyRejected(punch, original);
  if (query.dryRun) {
    return {...expandPunch(punch), newlyRejected};
  }
  if (original) {
    original.superseded = true;
  }
  const storedPunch = storePunch(context, punch);
  const hasUnreviewedAnswer =
    punch.recordedFlagReasons.includes('flagged_answer') &&
    !original.reviewedAt;
  const isReviewed = expandPunch(storedPunch).flagged && !hasUnreviewedAnswer;
  storedPunch.reviewedAt = isReviewed ? punch.serverTime : null;
  storedPunch.reviewedBy = isReviewed ? admin : null;
  return {...expandPunch(storedPunch), newlyRejected};
}

function correctPunch(context) {
  const {organization, id, body} = context;
  const original = getRow(organization, 'punches', id);
  if (original.superseded) {
    throw createConflictError(
      'already_corrected',
      `Punch ${id} has already been corrected`,
    );
  }
  const punchTime = normalizeInstant(body.punchTime ?? original.punchTime);
  const correction = {
    ...original,
    ...body,
    punchTime,
    correctedFromId: id,
    isAssociateInactive: false,
    recordedFlagReasons: original.recordedFlagReasons.filter(
      reason =>
        punchTime === original.punchTime || !TIME_FLAG_REASONS.includes(reason),
    ),
  };
  if (EDITABLE_FIELDS.every(name => correction[name] === original[name])) {
    const message = `The correction must change punchTime, type, jobId or voided of ${id}`;
    throw new ApiError(422, {code: 'correction_unchanged', message});
  }
  return appendPunch(context, correction, original);
}

export const correctionHandlers = {
  'POST /punches/{punch_id}/corrections': correctPunch,
  'POST /punches/manual': context =>
    appendPunch(context, {
      ...context.body,
      method: 'admin',
      punchTime: normalizeInstant(context.body.punchTime),
    }),
};
