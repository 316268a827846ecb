import {createSerialTask} from './createSerialTask';
import {flushPunchQueue, uploadPhotos} from './flushPunchQueue';

const REFRESH_INTERVAL_MS = 5 * 60_000;
const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Delivers the queue and refreshes the roster, and retries failures with backoff. */
export function createSynchronizer({
  queue,
  roster,
  localStates,
  sendDeviceRequest,
  onRosterChange,
}) {
  let isRunning = false;
  let refreshTimer = null;
  let retryTimer = null;
  let retryDelayMs = MIN_RETRY_DELAY_MS;

  function scheduleRetry() {
    if (isRunning && retryTimer === null) {
      // Jitter keeps the tablets of a site from retrying at the same moment.
      retryTimer = setTimeout(
        synchronize,
        retryDelayMs * (0.5 + Math.random() / 2),
      );
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
  }

  /** Returns a serial task that resolves to whether runTask succeeded. */
  function createRetriedTask(runTask) {
    return createSerialTask(() =>
      runTask().then(
        () => true,
        () => {
          scheduleRetry();
          return false;
        },
      ),
    );
  }

  const sendPhotos = createRetriedTask(() =>
    uploadPhotos(queue, sendDeviceRequest),
  );

  const sendPunches = createRetriedTask(() =>
    flushPunchQueue(queue, sendDeviceRequest),
  );

  const refreshRoster = createRetriedTask(async () => {
    const queuedRecords = queue.listRecords('queued');
    const dropDeliveredStates = localStates.trackDeliveredStates(queuedRecords);
    roster.applyRoster(
      await sendDeviceRequest('GET', '/roster', {
        params: {query: {updatedSince: roster.getCatalog()?.serverTime}},
        queuedCount: queuedRecords.length,
      }),
    );
    try {
      await roster.saveChanges();
      await dropDeliveredStates();
    } finally {
      onRosterChange();
    }
  });

  /** Resolves to whether everything was delivered. A photo never delays a punch. */
  async function deliverQueue() {
    return (await sendPunches()) && sendPhotos();
  }

  /** Resolves to whether the punches were delivered and the roster is current. */
  async function synchronize() {
    clearTimeout(retryTimer);
    retryTimer = null;
    const isDelivered = await sendPunches();
    const photoUpload = isDelivered && sendPhotos();
    const isSynchronized = (await refreshRoster()) && isDelivered;
    if (isSynchronized) {
      photoUpload.then(isUploaded => {
        retryDelayMs = isUploaded ? MIN_RETRY_DELAY_MS : retryDelayMs;
      });
    }
    return isSynchronized;
  }

  return {
    deliverQueue,
    refreshRoster,
    synchronize,
    startTimers() {
      isRunning = true;
      refreshTimer = setInterval(synchronize, REFRESH_INTERVAL_MS);
    },
    stopTimers() {
      isRunning = false;
      clearInterval(refreshTimer);
      clearTimeout(retryTimer);
    },
  };
}
