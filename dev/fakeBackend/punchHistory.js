import {
  applyPunch,
  findRejectReason,
  getRemainingBreakMs,
  INITIAL_WORK_STATE,
} from '@kiosk/transitions';
import {listRows} from './database';

const isEffective = punch => !punch.superseded && !punch.voided;

export const isAccepted = punch => isEffective(punch) && !punch.rejectReason;

// A correction keeps the sequence of its original.
function comparePunches(first, second) {
  return (
    Date.parse(first.punchTime) - Date.parse(second.punchTime) ||
    first.sequence - second.sequence
  );
}

/** Returns the resulting state and each effective punch's outcome, and changes nothing. */
export function replayHistory(punches) {
  let state = INITIAL_WORK_STATE;
  const outcomes = punches
    .filter(isEffective)
    .sort(comparePunches)
    .map(punch => {
      const rejectReason = punch.isAssociateInactive
        ? 'associate_inactive'
        : findRejectReason(state, punch);
      const isEarlyBreakEnd =
        punch.type === 'breakEnd' &&
        getRemainingBreakMs(
          state,
          Date.parse(punch.punchTime),
          punch.minBreakMinutes,
        ) > 0;
      state = rejectReason ? state : applyPunch(state, punch);
      return {punch, rejectReason, isEarlyBreakEnd};
    });
  return {state, outcomes};
}

/** Returns a punch row that is not stored yet. fields has at least associateId, type and punchTime. */
export function buildPunch({database, organization}, fields) {
  return {
    organization,
    sequence: organization.punches.size,
    serverTime: database.getInstant(),
    jobId: null,
    answers: [],
    clockOffsetMs: 0,
    recordedFlagReasons: [],
    superseded: false,
    voided: false,
    isAssociateInactive: false,
    ...fields,
    minBreakMinutes:
      fields.minBreakMinutes ?? organization.settings.minBreakMinutes,
    maxShiftHours: fields.maxShiftHours ?? organization.settings.maxShiftHours,
  };
}

/** Stores the punch, and replays its associate's history. */
export function storePunch({database, organization}, fields) {
  const storedPunch = database.insertRow(organization, 'punches', fields);
  const associate = organization.associates.get(fields.associateId);
  associate.punches.push(storedPunch);
  const {state, outcomes} = replayHistory(associate.punches);
  outcomes.forEach(({punch, ...outcome}) => Object.assign(punch, outcome));
  database.updateRow(associate, state);
  return storedPunch;
}

/** Adds the related rows and the derived fields of a response. */
export function expandPunch(punch) {
  const {organization, rejectReason} = punch;
  const flagReasons = [
    ...(punch.isEarlyBreakEnd ? ['early_break_end'] : []),
    ...punch.recordedFlagReasons,
  ];
  const rejected = Boolean(rejectReason);
  const flagged = flagReasons.length > 0;
  return {
    ...punch,
    associate: organization.associates.get(punch.associateId),
    device: organization.devices.get(punch.deviceId),
    job: organization.jobs.get(punch.jobId),
    flagReasons,
    flagged,
    rejected,
    syncState: rejected ? 'rejected' : 'sent',
    needsReview:
      (flagged || rejected) && isEffective(punch) && !punch.reviewedAt,
  };
}

/** Returns the organization's punches, expanded and latest first. */
export function listPunches(organization) {
  return listRows(organization, 'punches')
    .sort(comparePunches)
    .reverse()
    .map(expandPunch);
}

/** Returns the associate's last accepted punch before punch, expanded. */
export function findPreviousPunch(punch) {
  return listPunches(punch.organization).find(
    other =>
      other.associateId === punch.associateId &&
      other.sequence !== punch.sequence &&
      isAccepted(other) &&
      comparePunches(other, punch) < 0,
  );
}
