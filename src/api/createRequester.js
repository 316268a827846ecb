import createClient from 'openapi-fetch';
import {ApiError, createConnectionError} from './ApiError';

const REQUEST_TIMEOUT_MS = 10_000;

/**
 * @callback Requester
 * @param {'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} method
 * @param {keyof import('./schema').paths} path
 * @param {object} [options] openapi-fetch's options, plus `token`, `timeoutMs`
 *   and `onServerTime`, which receives the server's clock in milliseconds.
 * @returns {Promise<any>} The response body. Rejects with an ApiError.
 */

/** @returns {Requester} */
export function createRequester(apiUrl, fetch) {
  /** @type {import('openapi-fetch').Client<import('./schema').paths>} */
  const client = createClient({baseUrl: apiUrl, fetch});

  return async function sendRequest(method, path, options = {}) {
    const {
      token,
      timeoutMs = REQUEST_TIMEOUT_MS,
      onServerTime,
      headers,
      ...clientOptions
    } = options;
    // React Native has no AbortSignal.timeout.
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    const {data, error, response} = await client
      .request(method, path, {
        ...clientOptions,
        headers: {...headers, Authorization: token && `Bearer ${token}`},
        signal: controller.signal,
      })
      .catch(cause => {
        throw createConnectionError(`${method} ${path} failed: ${cause}`);
      })
      .finally(() => clearTimeout(timer));

    // A captive portal or a proxy's error page lacks this header.
    const serverTime = response.headers.get('X-Server-Time');
    if (!serverTime || (!response.ok && !error?.code)) {
      throw createConnectionError(
        `${method} ${path} returned status ${response.status} from another server`,
      );
    }
    onServerTime?.(Number(serverTime));
    if (!response.ok) {
      throw new ApiError(response.status, error);
    }
    return data;
  };
}
