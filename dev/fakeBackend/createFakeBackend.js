import {ApiError} from '@api/ApiError';
import {createDatabase} from './database';
import {deviceRoutes} from './routes/devices';
import {punchRoutes} from './routes/punches';
import {rosterRoutes} from './routes/roster';

/**
 * @typedef {object} FakeRoute
 * @property {string} method
 * @property {string} path With {name} for each path parameter.
 * @property {'admin' | 'device'} [tokenKind]
 * @property {(context: {database, caller, params, query, body, headers}) => [number, any]} handleRequest
 */

const ROUTES = [...deviceRoutes, ...punchRoutes, ...rosterRoutes];

function matchRoute(method, pathname) {
  for (const route of ROUTES.filter(candidate => candidate.method === method)) {
    const pattern = route.path.replace(/\{(\w+)\}/g, '(?<$1>[0-9a-f-]{36})');
    const match = new RegExp(`^${pattern}$`).exec(pathname);
    if (match) {
      return {route, params: match.groups};
    }
  }
  throw new ApiError(501, {
    code: 'real_server_required',
    message: `The fake backend does not implement ${method} ${pathname}`,
  });
}

function authenticateCaller(database, request, tokenKind) {
  const token = request.headers.get('Authorization')?.replace('Bearer ', '');
  const grant = database.tokens.get(token);
  if (grant?.kind !== tokenKind) {
    throw new ApiError(401, {
      code: token ? 'token_invalid' : 'token_missing',
      message: `The token kind must be ${tokenKind}`,
    });
  }
  if (grant.caller.status === 'retired') {
    throw new ApiError(401, {
      code: 'device_retired',
      message: `Device ${grant.caller.id} has been retired`,
    });
  }
  return grant.caller;
}

function waitForDelay(delayMs, signal) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, delayMs);
    signal.addEventListener('abort', () => {
      clearTimeout(timer);
      reject(new Error('The request was aborted'));
    });
  });
}

/** The API in memory, as a `fetch` function with switches for delay, offline and refusal. */
export function createFakeBackend({getTime = Date.now} = {}) {
  const database = createDatabase(getTime);
  const switches = {delayMs: 0, isOffline: false, isRefusing: false};

  async function handleRequest(request) {
    const url = new URL(request.url);
    if (switches.isRefusing && request.method !== 'GET') {
      throw new ApiError(422, {
        code: 'validation_failed',
        message: `isRefusing is true, so ${request.method} ${url.pathname} is refused`,
      });
    }
    const {route, params} = matchRoute(request.method, url.pathname);
    const isJson = request.headers.get('Content-Type') === 'application/json';
    const body = await (isJson ? request.json() : request.arrayBuffer());
    return route.handleRequest({
      database,
      caller:
        route.tokenKind &&
        authenticateCaller(database, request, route.tokenKind),
      params,
      query: Object.fromEntries(url.searchParams),
      headers: request.headers,
      body,
    });
  }

  async function fetch(request) {
    if (switches.delayMs > 0) {
      await waitForDelay(switches.delayMs, request.signal);
    }
    if (switches.isOffline) {
      throw new TypeError('Network request failed');
    }
    const [status, body] = await handleRequest(request).catch(error => {
      if (!(error instanceof ApiError)) {
        throw error;
      }
      return [error.status, {code: error.code, message: error.message}];
    });
    return new Response(status === 204 ? null : JSON.stringify(body), {
      status,
      headers: {
        'Content-Type': 'application/json',
        'X-Server-Time': String(getTime()),
      },
    });
  }

  return {fetch, switches, database};
}
