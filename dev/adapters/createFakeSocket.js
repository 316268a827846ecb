/** A Socket.IO client that never connects. */
export function createFakeSocket() {
  const socket = {
    on: () => socket,
    off: () => socket,
    connect: () => socket,
    disconnect: () => socket,
  };
  return socket;
}
