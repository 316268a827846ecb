import {getStateKey, readValue, readValues, writeCacheValue} from './storage';

const RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

/** The last schedule and hours that this tablet loaded for each associate. */
export function createAssociateCache(storage, orgId, getTime) {
  const keyPrefix = getStateKey(orgId, 'associate:');
  const getKey = (associateId, name) => `${keyPrefix}${associateId}:${name}`;
  const isExpired = entry => getTime() - entry.updatedAt > RETENTION_MS;

  return {
    /** Resolves to {data, updatedAt}, or null. */
    async readEntry(associateId, name) {
      const entry = await readValue(storage, getKey(associateId, name));
      return entry && !isExpired(entry) ? entry : null;
    },

    writeEntry(associateId, name, data) {
      const entry = {data, updatedAt: getTime()};
      writeCacheValue(storage, getKey(associateId, name), entry);
      return entry;
    },

    async removeExpiredEntries() {
      const entries = [...(await readValues(storage, keyPrefix))];
      await storage.removeMany(
        entries.filter(([, entry]) => isExpired(entry)).map(([key]) => key),
      );
    },
  };
}
