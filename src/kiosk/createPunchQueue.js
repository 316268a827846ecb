import {
  getPhotoPrefix,
  getPunchPrefix,
  listKeys,
  PUNCH_PREFIX,
  readValues,
} from './storage';

const SEQUENCE_DIGIT_COUNT = 12;
// Rejections that the server stored are kept only for the device status page.
const MAX_STORED_REJECTION_COUNT = 50;

/**
 * @typedef {object} PunchRecord
 * @property {import('@api/schema').components['schemas']['PunchCreate']} punch
 * @property {string} displayName
 * @property {'queued' | 'rejected'} syncState
 * @property {string} [rejectReason]
 * @property {boolean} [isStored] Whether the server holds the rejected punch.
 */

/** Counts the punches, of any organization, that exist only on this tablet. */
export async function countUnsentPunches(storage) {
  const records = await readValues(storage, PUNCH_PREFIX);
  return [...records.values()].filter(record => !record.isStored).length;
}

/** One organization's punches and photos. Memory changes only after storage has. */
export async function createPunchQueue(storage, orgId, onChange) {
  const punchPrefix = getPunchPrefix(orgId);
  const photoPrefix = getPhotoPrefix(orgId);
  /** @type {Map<string, PunchRecord>} */
  const recordsByKey = await readValues(storage, punchPrefix);
  const photoKeys = new Set(await listKeys(storage, photoPrefix));
  const lastKey = [...recordsByKey.keys()].pop();
  let lastSequence = lastKey ? Number(lastKey.slice(punchPrefix.length)) : 0;

  function listRecords(syncState) {
    return [...recordsByKey]
      .filter(([, record]) => record.syncState === syncState)
      .map(([key, record]) => ({key, ...record}));
  }

  function listUnstoredRejections() {
    return listRecords('rejected').filter(record => !record.isStored);
  }

  async function writeRecords(records, otherEntries) {
    const entries = records.map(({key, ...record}) => [key, record]);
    await storage.setMany({
      ...Object.fromEntries(
        entries.map(([key, record]) => [key, JSON.stringify(record)]),
      ),
      ...otherEntries,
    });
    entries.forEach(entry => recordsByKey.set(...entry));
    onChange();
  }

  async function removeRecords(records) {
    const keys = records.map(record => record.key);
    await storage.removeMany(keys);
    keys.forEach(key => recordsByKey.delete(key));
    onChange();
  }

  /** Writes the punches, the last punch's base64 photo and otherEntries atomically. */
  async function enqueuePunches({punches, displayName, photo, otherEntries}) {
    const records = punches.map(punch => ({
      key:
        punchPrefix +
        String(++lastSequence).padStart(SEQUENCE_DIGIT_COUNT, '0'),
      punch,
      displayName,
      syncState: 'queued',
    }));
    const photoKey = photoPrefix + punches.at(-1).id;
    await writeRecords(records, {
      ...otherEntries,
      ...(photo && {[photoKey]: photo}),
    });
    if (photo) {
      photoKeys.add(photoKey);
    }
  }

  /** @param {{record, rejectReason: string | null, isStored: boolean}[]} results */
  async function applyResults(results) {
    const rejectedRecords = results
      .filter(result => result.rejectReason)
      .map(({record, ...rest}) => ({
        ...record,
        ...rest,
        syncState: 'rejected',
      }));
    if (rejectedRecords.length > 0) {
      await writeRecords(rejectedRecords);
    }
    await removeRecords([
      ...results
        .filter(result => !result.rejectReason)
        .map(({record}) => record),
      ...listRecords('rejected')
        .filter(record => record.isStored)
        .slice(0, -MAX_STORED_REJECTION_COUNT),
    ]);
  }

  /** Queues the rejected punches that the server does not hold again. */
  async function requeueUnstoredPunches() {
    const records = listUnstoredRejections();
    if (records.length > 0) {
      await writeRecords(
        records.map(({rejectReason, ...rest}) => ({
          ...rest,
          syncState: 'queued',
        })),
      );
    }
  }

  /** Returns the ids of the punches that the server holds without their photo. */
  function listPendingPhotoIds() {
    const unsentIds = new Set(
      [...recordsByKey.values()]
        .filter(record => !record.isStored)
        .map(record => record.punch.id),
    );
    return [...photoKeys]
      .map(key => key.slice(photoPrefix.length))
      .filter(punchId => !unsentIds.has(punchId));
  }

  async function removePhoto(punchId) {
    await storage.removeItem(photoPrefix + punchId);
    photoKeys.delete(photoPrefix + punchId);
  }

  return {
    listRecords,
    enqueuePunches,
    applyResults,
    removeRecords,
    countUnstoredRejections: () => listUnstoredRejections().length,
    requeueUnstoredPunches,
    listPendingPhotoIds,
    readPhoto: punchId => storage.getItem(photoPrefix + punchId),
    removePhoto,
  };
}
