import {setTimeout as delay} from 'timers/promises';

export const REQUEST_TIMEOUT_MS = 1500;

const FAULT_PROBABILITY = 0.25;
// A stalled request ends in a timeout, which costs real time.
const STALL_PROBABILITY = 0.005;

const createNetworkError = () => new TypeError('Network request failed');

const FAULTS = {
  async droppedRequest() {
    throw createNetworkError();
  },
  async droppedReply(request) {
    await (await fetch(request)).arrayBuffer();
    throw createNetworkError();
  },
  async duplicatedRequest(request) {
    const responses = await Promise.all([
      fetch(request.clone()),
      fetch(request),
    ]);
    await responses[0].arrayBuffer();
    return responses[1];
  },
  serverError: async () =>
    Response.json(
      {code: 'internal_server_error', message: 'Injected fault'},
      {status: 500, headers: {'X-Server-Time': String(Date.now())}},
    ),
  proxyErrorPage: async () =>
    new Response('<h1>Bad Gateway</h1>', {status: 502}),
  portalPage: async () => new Response('<html>Sign in to Wi-Fi</html>'),
  portalRefusal: async () =>
    new Response('<html>Blocked</html>', {status: 403}),
};

/** Times out on the tablet, and only then reaches the server, racing the resend. */
async function stallRequest(request) {
  const lateRequest = new Request(request, {signal: null});
  await delay(REQUEST_TIMEOUT_MS);
  fetch(lateRequest)
    .then(response => response.arrayBuffer())
    .catch(() => {});
  throw createNetworkError();
}

/** A fetch that injects network faults while `network.hasFaults` is true. */
export function createFaultyFetch(network, random, countFault) {
  return async function sendRequest(request) {
    if (network.isOffline) {
      throw createNetworkError();
    }
    if (network.hasFaults && random.drawChance(STALL_PROBABILITY)) {
      countFault('timeout');
      return stallRequest(request);
    }
    if (network.hasFaults && random.drawChance(FAULT_PROBABILITY)) {
      const name = random.drawItem(Object.keys(FAULTS));
      countFault(name);
      return FAULTS[name](request);
    }
    return fetch(request);
  };
}
