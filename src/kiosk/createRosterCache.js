import {shallowEqual} from 'react-redux';
import {createSerialTask} from './createSerialTask';
import {getStateKey, readValue, readValues} from './storage';

/** @typedef {import('@api/schema').components['schemas']['RosterEntry']} RosterEntry */

// Android cannot read an AsyncStorage value above 2 MB, so entries are stored
// in 256 chunks, by the first two digits of their id.
const getChunkName = associateId => associateId.slice(0, 2);

function mergeRows(rows, changedRows) {
  const rowsById = new Map([...rows, ...changedRows].map(row => [row.id, row]));
  return changedRows.length > 0 ? [...rowsById.values()] : rows;
}

/** The roster, indexed in memory and stored so that it works offline after a restart. */
export async function createRosterCache(storage, orgId) {
  const catalogKey = getStateKey(orgId, 'catalog');
  const chunkPrefix = getStateKey(orgId, 'roster:');
  /** @type {Map<string, Map<string, RosterEntry>>} */
  const chunksByName = new Map();
  const entriesByBadge = new Map();
  const entriesByQrHash = new Map();
  const unsavedChunkNames = new Set();
  let catalog = await readValue(storage, catalogKey);
  let isCatalogSaved = true;

  const getEntry = id => chunksByName.get(getChunkName(id))?.get(id);

  function removeFromIndex(index, key, id) {
    // The badge may have passed to another associate in the same refresh.
    if (index.get(key)?.id === id) {
      index.delete(key);
    }
  }

  function removeEntry(id) {
    const entry = getEntry(id);
    if (entry) {
      chunksByName.get(getChunkName(id)).delete(id);
      removeFromIndex(entriesByBadge, entry.badgeId.toUpperCase(), id);
      removeFromIndex(entriesByQrHash, entry.qrTokenHash, id);
      unsavedChunkNames.add(getChunkName(id));
    }
  }

  /** Ignores an entry that is older than the cached one, since responses can overtake each other. */
  function putEntry(entry) {
    const cachedEntry = getEntry(entry.id);
    if (
      shallowEqual(cachedEntry, entry) ||
      Date.parse(cachedEntry?.updatedAt) > Date.parse(entry.updatedAt)
    ) {
      return;
    }
    removeEntry(entry.id);
    if (entry.active) {
      const name = getChunkName(entry.id);
      const chunk = chunksByName.get(name) ?? new Map();
      chunksByName.set(name, chunk.set(entry.id, entry));
      entriesByBadge.set(entry.badgeId.toUpperCase(), entry);
      entriesByQrHash.set(entry.qrTokenHash, entry);
      unsavedChunkNames.add(name);
    }
  }

  /** The catalog holds the next refresh's updatedSince, so it is written with the chunks, atomically. */
  async function writeChanges() {
    const names = [...unsavedChunkNames];
    const entries = names.map(name => [
      chunkPrefix + name,
      JSON.stringify([...chunksByName.get(name).values()]),
    ]);
    if (!isCatalogSaved) {
      entries.push([catalogKey, JSON.stringify(catalog)]);
    }
    if (entries.length === 0) {
      return;
    }
    unsavedChunkNames.clear();
    isCatalogSaved = true;
    try {
      await storage.setMany(Object.fromEntries(entries));
    } catch (error) {
      names.forEach(name => unsavedChunkNames.add(name));
      isCatalogSaved = false;
      throw error;
    }
  }

  /** @param {import('@api/schema').components['schemas']['RosterResponse']} roster */
  function applyRoster({isFull, associates, jobs, questions, ...rest}) {
    if (isFull) {
      const currentIds = new Set(associates.map(entry => entry.id));
      [...chunksByName.values()]
        .flatMap(chunk => [...chunk.keys()])
        .filter(id => !currentIds.has(id))
        .forEach(removeEntry);
    }
    associates.forEach(putEntry);
    isCatalogSaved = false;
    catalog = {
      ...rest,
      jobs: isFull ? jobs : mergeRows(catalog.jobs, jobs),
      questions: isFull ? questions : mergeRows(catalog.questions, questions),
    };
  }

  for (const entries of (await readValues(storage, chunkPrefix)).values()) {
    entries.forEach(putEntry);
  }
  unsavedChunkNames.clear();

  return {
    /** Returns {serverTime, siteName, settings, jobs, questions}, or null before the first refresh. */
    getCatalog: () => catalog,
    getEntry,
    /** @returns {RosterEntry | undefined} */
    findEntry: ({badgeId, qrTokenHash}) =>
      badgeId
        ? entriesByBadge.get(badgeId.toUpperCase())
        : entriesByQrHash.get(qrTokenHash),
    putEntry,
    applyRoster,
    saveChanges: createSerialTask(writeChanges),
  };
}
