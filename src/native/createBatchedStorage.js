// getMany and removeMany bind one SQL parameter per key, and SQLite before
// Android 12 accepts at most 999.
const MAX_KEY_COUNT = 999;

function splitKeys(keys) {
  const batchCount = Math.ceil(keys.length / MAX_KEY_COUNT);
  return Array.from({length: batchCount}, (_, index) =>
    keys.slice(index * MAX_KEY_COUNT, (index + 1) * MAX_KEY_COUNT),
  );
}

/** Returns an AsyncStorage whose getMany and removeMany take any number of keys. */
export function createBatchedStorage(storage) {
  async function getMany(keys) {
    const batches = splitKeys(keys).map(batch => storage.getMany(batch));
    return Object.assign({}, ...(await Promise.all(batches)));
  }

  async function removeMany(keys) {
    await Promise.all(splitKeys(keys).map(batch => storage.removeMany(batch)));
  }

  // AsyncStorage's methods are bound instance properties, so they can be spread.
  return {...storage, getMany, removeMany};
}
