const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/**
 * Keeps a socket to the API open until the returned function is called. Events
 * are not replayed, so refetch whenever the connection opens.
 *
 * @param {object} options
 * @param {import('@providers/adapters').Adapters['createSocket']} options.createSocket
 * @param {string} options.apiUrl
 * @param {() => string} options.getToken Called before each connection attempt.
 * @param {(change: {resource: string}) => void} options.onChange
 * @param {(isConnected: boolean) => void} [options.onConnectionChange]
 * @param {(code: string) => void} [options.onRefused] Receives the API's error
 *   code, such as device_retired, token_expired or database_unavailable.
 * @returns {() => void}
 */
export function subscribeToChanges({
  createSocket,
  apiUrl,
  getToken,
  onChange,
  onConnectionChange,
  onRefused,
}) {
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let retryTimer;
  const socket = createSocket(apiUrl, {
    transports: ['websocket'],
    auth: sendAuth => sendAuth({token: getToken()}),
    // Admin unlock opens a second socket, with another token.
    forceNew: true,
    reconnectionDelayMax: MAX_RETRY_DELAY_MS,
  });

  // Socket.IO reconnects by itself after a network failure, but not after the
  // server refuses or closes the socket.
  function scheduleRetry() {
    if (!socket.active) {
      clearTimeout(retryTimer);
      retryTimer = setTimeout(() => socket.connect(), retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
  }

  socket.on('connect', () => {
    retryDelayMs = MIN_RETRY_DELAY_MS;
    onConnectionChange?.(true);
  });
  socket.on('disconnect', () => {
    scheduleRetry();
    onConnectionChange?.(false);
  });
  socket.on('connect_error', error => {
    scheduleRetry();
    if (error.data?.code) {
      onRefused?.(error.data.code);
    }
  });
  socket.on('retired', () => onRefused?.('device_retired'));
  socket.on('change', onChange);

  return function unsubscribe() {
    clearTimeout(retryTimer);
    socket.off();
    socket.disconnect();
  };
}
