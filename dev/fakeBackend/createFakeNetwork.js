/**
 * The netInfo and createSocket adapters of a page whose backend is in memory.
 * Every socket receives every change, whatever its token.
 */
export function createFakeNetwork() {
  const connectivityListeners = new Set();
  const sockets = new Set();
  let isOnline = true;

  const emitEvent = (eventName, payload) =>
    sockets.forEach(listeners => listeners.get(eventName)?.(payload));

  function createSocket() {
    const listeners = new Map();
    sockets.add(listeners);
    setTimeout(() => isOnline && listeners.get('connect')?.());
    return {
      // Tells the app that the socket reconnects by itself.
      active: true,
      on: (eventName, listener) => listeners.set(eventName, listener),
      off: () => listeners.clear(),
      disconnect: () => sockets.delete(listeners),
    };
  }

  function subscribe(listener) {
    connectivityListeners.add(listener);
    return () => connectivityListeners.delete(listener);
  }

  return {
    adapters: {createSocket, netInfo: {subscribe}},
    /** A route's first path segment is the resource that it changes. */
    announceWrite: routeName =>
      emitEvent('change', {resource: routeName.split('/')[1]}),
    setOnline(value) {
      isOnline = value;
      connectivityListeners.forEach(listener => listener(isOnline));
      emitEvent(isOnline ? 'connect' : 'disconnect');
    },
  };
}
