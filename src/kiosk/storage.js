// Key layout:
//   punch:<orgId>:<sequence>   a record; kept until the server has stored it
//   photo:<orgId>:<punchId>    a record; kept until the server has stored it
//   state:<orgId>:<name>       cached state; retirement deletes it

// SQLite limits the number of parameters in one statement.
const KEY_BATCH_SIZE = 500;

export const PUNCH_PREFIX = 'punch:';

export const getPunchPrefix = orgId => `${PUNCH_PREFIX}${orgId}:`;
export const getPhotoPrefix = orgId => `photo:${orgId}:`;
export const getStateKey = (orgId, name) => `state:${orgId}:${name}`;

function splitIntoBatches(keys) {
  return Array.from(
    {length: Math.ceil(keys.length / KEY_BATCH_SIZE)},
    (_, index) =>
      keys.slice(index * KEY_BATCH_SIZE, (index + 1) * KEY_BATCH_SIZE),
  );
}

export async function listKeys(storage, prefix) {
  const keys = await storage.getAllKeys();
  return keys.filter(key => key.startsWith(prefix)).sort();
}

/** Returns a Map of the parsed JSON values under a key prefix, in key order. */
export async function readValues(storage, prefix) {
  const valuesByKey = new Map();
  for (const keys of splitIntoBatches(await listKeys(storage, prefix))) {
    const textsByKey = await storage.getMany(keys);
    for (const key of keys.filter(candidate => textsByKey[candidate])) {
      valuesByKey.set(key, JSON.parse(textsByKey[key]));
    }
  }
  return valuesByKey;
}

export async function readValue(storage, key) {
  return JSON.parse(await storage.getItem(key));
}

/** Writes state that the next contact with the server can rebuild, so a failure is harmless. */
export function writeCacheValue(storage, key, value) {
  return storage.setItem(key, JSON.stringify(value)).catch(() => {});
}

export async function removeKeys(storage, keys) {
  for (const batch of splitIntoBatches(keys)) {
    await storage.removeMany(batch);
  }
}

export async function clearKioskState(storage) {
  await removeKeys(storage, await listKeys(storage, 'state:'));
}
