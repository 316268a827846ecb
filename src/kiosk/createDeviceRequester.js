import {createConnectionError, isConnectionError} from '@api/ApiError';

// With these, as without a connection, punches stay on the tablet.
const UNAVAILABLE_STATUSES = [401, 500, 503];

/**
 * Sends requests as the registered tablet. With the option `queuedCount`, the
 * request reports how many punches only this tablet holds. After stopRequests, every request rejects, so that a late
 * response cannot write state that retirement has cleared.
 */
export function createDeviceRequester({
  sendRequest,
  deviceToken,
  appVersion,
  clock,
  queue,
  onConnectionChange,
  onRetired,
}) {
  let isStopped = false;

  function assertRunning() {
    if (isStopped) {
      throw createConnectionError('The kiosk runtime has stopped');
    }
  }

  /** @type {import('@api/createRequester').Requester} */
  async function sendDeviceRequest(method, path, options = {}) {
    const {queuedCount, headers, ...otherOptions} = options;
    assertRunning();
    try {
      const data = await sendRequest(method, path, {
        ...otherOptions,
        token: deviceToken,
        headers: {
          ...headers,
          'X-App-Version': appVersion,
          'X-Unsent-Count':
            queuedCount === undefined
              ? undefined
              : queuedCount + queue.countUnstoredRejections(),
        },
        onServerTime(serverTime) {
          assertRunning();
          clock.recordServerTime(serverTime);
        },
      });
      onConnectionChange(true);
      return data;
    } catch (error) {
      assertRunning();
      if (error.code === 'device_retired') {
        onRetired();
      } else if (!options.timeoutMs) {
        // Missing a shortened timeout does not mean that the tablet is offline.
        const isUnreachable =
          isConnectionError(error) ||
          UNAVAILABLE_STATUSES.includes(error.status);
        onConnectionChange(!isUnreachable);
      }
      throw error;
    }
  }

  return {
    sendDeviceRequest,
    stopRequests() {
      isStopped = true;
    },
  };
}
