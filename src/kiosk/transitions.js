// The server's replay has the same rules; one table of cases tests both.

const HOUR_MS = 60 * 60 * 1000;

const ALLOWED_PUNCH_TYPES = {
  off: ['in'],
  working: ['out', 'breakStart', 'transfer'],
  break: ['breakEnd', 'out'],
};

/**
 * @typedef {Pick<import('@api/schema').components['schemas']['RosterEntry'],
 *   'status' | 'currentJobId' | 'shiftStartedAt' | 'lastPunchType' | 'lastPunchTime'>} WorkState
 * @typedef {{type: string, punchTime: string, jobId?: string | null, maxShiftHours: number}} ReplayInput
 */

/** @type {WorkState} */
export const INITIAL_WORK_STATE = {
  status: 'off',
  currentJobId: null,
  shiftStartedAt: null,
  lastPunchType: null,
  lastPunchTime: null,
};

export function listAllowedPunchTypes(status) {
  return ALLOWED_PUNCH_TYPES[status];
}

/** `time` is in epoch milliseconds. */
export function isShiftExpired({shiftStartedAt}, time, maxShiftHours) {
  return (
    shiftStartedAt !== null &&
    time - Date.parse(shiftStartedAt) > maxShiftHours * HOUR_MS
  );
}

/** Returns how much longer a break must last at `time` to reach minBreakMinutes. */
export function getRemainingBreakMs(state, time, minBreakMinutes) {
  const elapsedMs = time - Date.parse(state.lastPunchTime);
  return state.status === 'break'
    ? Math.max(0, minBreakMinutes * 60_000 - Math.max(0, elapsedMs))
    : 0;
}

/**
 * @param {WorkState} state
 * @param {ReplayInput} punch
 */
export function findRejectReason(state, punch) {
  const {type, jobId, punchTime, maxShiftHours} = punch;
  if (
    type === 'in' &&
    isShiftExpired(state, Date.parse(punchTime), maxShiftHours)
  ) {
    return null;
  }
  if (
    type === state.lastPunchType &&
    (type !== 'transfer' || jobId === state.currentJobId)
  ) {
    return 'duplicate_punch';
  }
  return ALLOWED_PUNCH_TYPES[state.status].includes(type)
    ? null
    : 'invalid_transition';
}

/**
 * Returns the state after an accepted punch.
 *
 * @param {WorkState} state
 * @param {ReplayInput} punch
 */
export function applyPunch(state, {type, punchTime, jobId = null}) {
  const changesByType = {
    in: {status: 'working', currentJobId: jobId, shiftStartedAt: punchTime},
    out: {status: 'off', currentJobId: null, shiftStartedAt: null},
    breakStart: {status: 'break'},
    breakEnd: {status: 'working'},
    transfer: {status: 'working', currentJobId: jobId},
  };
  return {
    ...state,
    ...changesByType[type],
    lastPunchType: type,
    lastPunchTime: punchTime,
  };
}

/** Applies punches in the given order, and returns {state, rejectReasons}. */
export function replayPunches(initialState, punches) {
  let state = initialState;
  const rejectReasons = punches.map(punch => {
    const rejectReason = findRejectReason(state, punch);
    state = rejectReason ? state : applyPunch(state, punch);
    return rejectReason;
  });
  return {state, rejectReasons};
}
