import {getStateKey, readValue, writeCacheValue} from './storage';

const SAVE_INTERVAL_MS = 60_000;
// Differences below this are network jitter.
const OFFSET_TOLERANCE_MS = 1000;
const SETBACK_TOLERANCE_MS = 60_000;

/** The tablet's clock, corrected by the offset measured at the last contact with the server. */
export async function createClock(storage, orgId, getDeviceTime = Date.now) {
  const key = getStateKey(orgId, 'clock');
  let saved = (await readValue(storage, key)) ?? {
    offsetMs: 0,
    lastContactTime: null,
  };
  let current = saved;

  const getTime = () => getDeviceTime() + current.offsetMs;

  function recordServerTime(serverTime) {
    current = {
      offsetMs: serverTime - getDeviceTime(),
      lastContactTime: serverTime,
    };
    if (
      Math.abs(current.offsetMs - saved.offsetMs) > OFFSET_TOLERANCE_MS ||
      serverTime - saved.lastContactTime > SAVE_INTERVAL_MS
    ) {
      saved = current;
      writeCacheValue(storage, key, saved);
    }
  }

  return {
    getTime,
    recordServerTime,
    /** Returns {deviceTime, offsetMs, lastContactTime}, in milliseconds. */
    getReading: () => ({deviceTime: getDeviceTime(), ...current}),
    isSetBack: () => getTime() < current.lastContactTime - SETBACK_TOLERANCE_MS,
  };
}
