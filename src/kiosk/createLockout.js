import {getStateKey, readValue, writeCacheValue} from './storage';

const MAX_FAILURE_COUNT = 5;
const FAILURE_WINDOW_MS = 60_000;
const LOCK_DURATION_MS = 30_000;

/** Locks identification after repeated failures. A restart does not clear it. */
export async function createLockout(storage, orgId, getTime) {
  const key = getStateKey(orgId, 'lockout');
  let state = (await readValue(storage, key)) ?? {
    failureTimes: [],
    lockedAt: null,
  };

  // A time in the future means that the clock was set back; it must not extend the lock.
  const isWithin = (time, durationMs) =>
    time !== null && Math.abs(getTime() - time) < durationMs;

  function recordFailure() {
    const failureTimes = [...state.failureTimes, getTime()].filter(time =>
      isWithin(time, FAILURE_WINDOW_MS),
    );
    state =
      failureTimes.length >= MAX_FAILURE_COUNT
        ? {failureTimes: [], lockedAt: getTime()}
        : {failureTimes, lockedAt: null};
    writeCacheValue(storage, key, state);
  }

  /** Returns the time at which the lock ends, or null if there is none. */
  function getLockEndTime() {
    return isWithin(state.lockedAt, LOCK_DURATION_MS)
      ? state.lockedAt + LOCK_DURATION_MS
      : null;
  }

  return {recordFailure, getLockEndTime};
}
