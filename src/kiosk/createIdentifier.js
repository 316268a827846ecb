import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex, utf8ToBytes} from '@noble/hashes/utils.js';

// An associate is waiting for this response.
const BLOCKING_TIMEOUT_MS = 1000;

/** @typedef {{badgeId: string} | {qrTokenHash: string}} Credential */

export function hashQrToken(qrToken) {
  return bytesToHex(sha256(utf8ToBytes(qrToken)));
}

/** Finds associates by credential. Each result includes this tablet's own punches. */
export function createIdentifier({
  roster,
  localStates,
  queue,
  sendDeviceRequest,
}) {
  function getAssociate(associateId) {
    const entry = roster.getEntry(associateId);
    return entry ? localStates.applyLocalState(entry) : null;
  }

  /** @param {Credential} credential */
  function findCachedAssociate(credential) {
    const entry = roster.findEntry(credential);
    return entry ? getAssociate(entry.id) : null;
  }

  /**
   * Resolves to the server's answer, null for an unknown credential, or the
   * cached answer if the server does not give one.
   *
   * @param {Credential} credential
   */
  async function fetchAssociate(credential, {isBlocking}) {
    const cachedId = roster.findEntry(credential)?.id;
    const dropDeliveredState =
      cachedId &&
      localStates.trackDeliveredStates(queue.listRecords('queued'), cachedId);
    let entry;
    try {
      entry = await sendDeviceRequest('POST', '/identifications', {
        body: credential,
        timeoutMs: isBlocking ? BLOCKING_TIMEOUT_MS : undefined,
      });
    } catch (error) {
      return error.code === 'not_found'
        ? null
        : findCachedAssociate(credential);
    }
    roster.putEntry(entry);
    try {
      await roster.saveChanges();
      if (entry.id === cachedId) {
        await dropDeliveredState();
      }
    } catch {
      // The entry is in memory, and the next roster refresh saves it.
    }
    return getAssociate(entry.id);
  }

  /** Makes the cache accept only the new token, without waiting for a refresh. */
  function replaceQrToken(associateId, qrToken) {
    const entry = roster.getEntry(associateId);
    if (entry) {
      roster.putEntry({...entry, qrTokenHash: hashQrToken(qrToken)});
    }
  }

  return {getAssociate, findCachedAssociate, fetchAssociate, replaceQrToken};
}
