// Key layout:
//   punch:<orgId>:<sequence>   a record; kept until the server has stored it
//   photo:<orgId>:<punchId>    a record; kept until the server has stored it
//   state:<orgId>:<name>       cached state; retirement deletes it

export const PUNCH_PREFIX = 'punch:';

export const getPunchPrefix = orgId => `${PUNCH_PREFIX}${orgId}:`;
export const getPhotoPrefix = orgId => `photo:${orgId}:`;
export const getStateKey = (orgId, name) => `state:${orgId}:${name}`;

export async function listKeys(storage, prefix) {
  const keys = await storage.getAllKeys();
  return keys.filter(key => key.startsWith(prefix)).sort();
}

/** Returns a Map of the parsed JSON values under a key prefix, in key order. */
export async function readValues(storage, prefix) {
  const keys = await listKeys(storage, prefix);
  const textsByKey = await storage.getMany(keys);
  // A key can be removed between the two calls.
  return new Map(
    keys
      .filter(key => textsByKey[key])
      .map(key => [key, JSON.parse(textsByKey[key])]),
  );
}

export async function readValue(storage, key) {
  return JSON.parse(await storage.getItem(key));
}

/** Writes state that the next contact with the server can rebuild, so a failure is harmless. */
export function writeCacheValue(storage, key, value) {
  return storage.setItem(key, JSON.stringify(value)).catch(() => {});
}

export async function clearKioskState(storage) {
  await storage.removeMany(await listKeys(storage, 'state:'));
}
