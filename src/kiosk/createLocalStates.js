import {getStateKey, readValues} from './storage';
import {INITIAL_WORK_STATE} from './transitions';

const STATE_FIELDS = Object.keys(INITIAL_WORK_STATE);

const parseTime = instant => (instant ? Date.parse(instant) : 0);

/**
 * The work states that follow from this tablet's own punches. One overrides
 * the roster until the roster has a later punch, or is known to include it.
 */
export async function createLocalStates(storage, orgId) {
  const keyPrefix = getStateKey(orgId, 'workState:');
  const valuesByKey = await readValues(storage, keyPrefix);
  // Removing a key during its write would delete the new state from storage.
  const pendingKeys = new Set();

  function applyLocalState(entry) {
    const value = valuesByKey.get(keyPrefix + entry.id);
    return value && value.orderTime >= parseTime(entry.lastPunchTime)
      ? {...entry, ...value.state}
      : entry;
  }

  /** Saves the state after a new punch. writeEntries(storageEntries) writes it with the punch. */
  async function saveLocalState(entry, state, writeEntries) {
    const key = keyPrefix + entry.id;
    const value = {
      state: Object.fromEntries(STATE_FIELDS.map(name => [name, state[name]])),
      // A new punch follows every punch known so far, even if the clock was set back.
      orderTime: Math.max(
        parseTime(state.lastPunchTime),
        parseTime(entry.lastPunchTime),
      ),
    };
    pendingKeys.add(key);
    try {
      await writeEntries({[key]: JSON.stringify(value)});
      valuesByKey.set(key, value);
    } finally {
      pendingKeys.delete(key);
    }
  }

  /**
   * Call before a request for roster entries. The returned function drops the
   * states that the response includes: those whose punches were all delivered
   * before the request began.
   */
  function trackDeliveredStates(queuedRecords, associateId) {
    const queuedKeys = new Set(
      queuedRecords.map(({punch}) => keyPrefix + punch.associateId),
    );
    const candidateKeys = associateId
      ? [keyPrefix + associateId]
      : [...valuesByKey.keys()];
    const deliveredEntries = candidateKeys
      .filter(key => valuesByKey.has(key) && !queuedKeys.has(key))
      .map(key => [key, valuesByKey.get(key)]);

    return function dropDeliveredStates() {
      const keys = deliveredEntries
        .filter(
          ([key, value]) =>
            valuesByKey.get(key) === value && !pendingKeys.has(key),
        )
        .map(([key]) => key);
      keys.forEach(key => valuesByKey.delete(key));
      return storage.removeMany(keys);
    };
  }

  return {applyLocalState, saveLocalState, trackDeliveredStates};
}
