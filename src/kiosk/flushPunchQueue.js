const MAX_BATCH_SIZE = 100;
// These concern the tablet or the connection, not the punch.
const RETRYABLE_CLIENT_STATUSES = [401, 403, 408, 429];
const STORED_REJECT_REASONS = [
  'duplicate_punch',
  'invalid_transition',
  'associate_inactive',
];

function isRefusal({status}) {
  return (
    status >= 400 && status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(status)
  );
}

async function sendPunch(sendDeviceRequest, record, queuedCount) {
  try {
    await sendDeviceRequest('POST', '/punches', {
      body: record.punch,
      queuedCount,
    });
    return {record, rejectReason: null, isStored: true};
  } catch (error) {
    if (!isRefusal(error)) {
      throw error;
    }
    const isStored = STORED_REJECT_REASONS.includes(error.code);
    return {record, rejectReason: error.code, isStored};
  }
}

/** Resolves to null if the server refuses the batch as a whole. */
async function sendBatch(sendDeviceRequest, records, queuedCount) {
  try {
    const {results} = await sendDeviceRequest('POST', '/punches/batch', {
      body: {punches: records.map(record => record.punch)},
      queuedCount,
    });
    return records.map((record, index) => ({
      record,
      rejectReason: results[index].rejectReason,
      isStored: results[index].stored,
    }));
  } catch (error) {
    if (!isRefusal(error)) {
      throw error;
    }
    return null;
  }
}

/**
 * Sends the queued punches in order. Rejects, leaving the rest queued, at the
 * first failure that a retry can resolve. Run it once at a time.
 */
export async function flushPunchQueue(queue, sendDeviceRequest) {
  let queuedRecords;
  while ((queuedRecords = queue.listRecords('queued')).length > 0) {
    const records = queuedRecords.slice(0, MAX_BATCH_SIZE);
    const remainingCount = queuedRecords.length - records.length;
    const results =
      records.length > 1 &&
      (await sendBatch(sendDeviceRequest, records, remainingCount));
    if (results) {
      await queue.applyResults(results);
      continue;
    }
    for (const [index, record] of records.entries()) {
      const queuedCount = queuedRecords.length - index - 1;
      await queue.applyResults([
        await sendPunch(sendDeviceRequest, record, queuedCount),
      ]);
    }
  }
}

/** Uploads the photos of stored punches. A photo that the server refuses is deleted. */
export async function uploadPhotos(queue, sendDeviceRequest) {
  for (const punchId of queue.listPendingPhotoIds()) {
    const base64 = await queue.readPhoto(punchId);
    try {
      await sendDeviceRequest('PUT', '/punches/{punch_id}/photo', {
        params: {path: {punch_id: punchId}},
        headers: {'Content-Type': 'image/jpeg'},
        body: base64,
        bodySerializer: text =>
          Uint8Array.from(atob(text), character => character.charCodeAt(0)),
      });
    } catch (error) {
      if (!isRefusal(error)) {
        throw error;
      }
    }
    await queue.removePhoto(punchId);
  }
}
