import {ApiError} from '@api/ApiError';
import {authenticateRequest} from './authenticateRequest';
import {createDatabase} from './database';
import {matchRoute} from './openApi';
import {HANDLERS} from './routes';
import {parseBody, parseQuery, serializeValue} from './schemas';

/**
 * Returns the response body, which may have more fields than the route's schema.
 * The context also has the grant from authenticateRequest.
 *
 * @typedef {(context: {database, id, query, body}) => any} Handler
 */

function waitForDelay(delayMs, signal) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, delayMs);
    signal.addEventListener('abort', () => {
      clearTimeout(timer);
      reject(new Error('The request was aborted'));
    });
  });
}

/**
 * The API in memory, as a `fetch` function with switches for delay, offline and refusal.
 *
 * @param {object} [options]
 * @param {(routeName: string) => void} [options.onWrite] Follows each successful write.
 * @param {(routeName: string) => void} [options.onRealServerRequired]
 */
export function createFakeBackend({
  getTime = Date.now,
  onWrite,
  onRealServerRequired,
} = {}) {
  const database = createDatabase(getTime);
  const switches = {delayMs: 0, isOffline: false, isRefusing: false};

  function buildResponse(status, content, contentType = 'application/json') {
    return new Response(content, {
      status,
      headers: {
        'Content-Type': contentType,
        'X-Server-Time': String(getTime()),
      },
    });
  }

  function buildSuccessResponse({statuses, responseSchema}, result) {
    // The result of a route with several statuses names its own.
    const status = statuses.length > 1 ? result.status : statuses[0];
    if (status === 204) {
      return buildResponse(status, null);
    }
    return responseSchema
      ? buildResponse(
          status,
          JSON.stringify(serializeValue(responseSchema, result)),
        )
      : buildResponse(status, result, 'image/jpeg');
  }

  function buildErrorResponse(error) {
    if (!(error instanceof ApiError)) {
      // The app reports a rejected fetch as "No connection", which would hide the cause.
      console.error(error);
      throw error;
    }
    const {status, code, message, fieldErrors, details} = error;
    return buildResponse(
      status,
      JSON.stringify({code, message, fieldErrors, ...details}),
    );
  }

  async function handleRequest(request) {
    const url = new URL(request.url);
    const {route, id} = matchRoute(request.method, url.pathname);
    const isWrite = request.method !== 'GET';
    if (!HANDLERS[route.name]) {
      onRealServerRequired?.(route.name);
      throw new ApiError(501, {
        code: 'real_server_required',
        message: `${route.name} needs the real server; start it with npm run dev`,
      });
    }
    if (switches.isRefusing && isWrite) {
      throw new ApiError(422, {
        code: 'validation_failed',
        message: `isRefusing is true, so ${route.name} is refused`,
      });
    }
    const result = HANDLERS[route.name]({
      ...(route.securityScheme &&
        authenticateRequest(database, request, route.securityScheme)),
      database,
      id,
      query: parseQuery(route.querySchema, url.searchParams),
      body: route.bodySchema
        ? parseBody(route.bodySchema, await request.json())
        : await request.arrayBuffer(),
    });
    if (isWrite) {
      onWrite?.(route.name);
    }
    return buildSuccessResponse(route, result);
  }

  async function fetch(request) {
    if (switches.delayMs > 0) {
      await waitForDelay(switches.delayMs, request.signal);
    }
    if (switches.isOffline) {
      throw new TypeError('Network request failed');
    }
    return handleRequest(request).catch(buildErrorResponse);
  }

  return {fetch, switches, database};
}
