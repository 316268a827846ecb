import {createRequester} from '@api/createRequester';
import {matchRoute} from '../../dev/fakeBackend/openApi';
import {assertValidBody} from '../../dev/fakeBackend/schemas';

/**
 * Returns {get, post, put, patch, delete}, which send through the app's requester
 * and check each successful response against the OpenAPI document.
 * `lastStatus` is the status of the latest response.
 */
export function createContractClient({apiUrl, fetch}, token) {
  const client = {};
  const sendRequest = createRequester(apiUrl, async request => {
    const response = await fetch(request);
    client.lastStatus = response.status;
    return response;
  });

  async function sendCheckedRequest(method, path, options) {
    const {route} = matchRoute(method, new URL(path, apiUrl).pathname);
    const body = await sendRequest(method, path, {...options, token});
    expect(route.statuses).toContain(client.lastStatus);
    if (route.responseSchema) {
      assertValidBody(route.responseSchema, body);
    }
    return body;
  }

  return Object.assign(client, {
    get: (path, query, options) =>
      sendCheckedRequest('GET', path, {params: {query}, ...options}),
    post: (path, body) => sendCheckedRequest('POST', path, {body}),
    put: (path, options) => sendCheckedRequest('PUT', path, options),
    patch: (path, body) => sendCheckedRequest('PATCH', path, {body}),
    delete: path => sendCheckedRequest('DELETE', path),
  });
}

export function expectError(promise, status, code) {
  return expect(promise).rejects.toMatchObject({status, code});
}

export function expectFieldError(promise, fieldName) {
  return expect(promise).rejects.toMatchObject({
    status: 422,
    code: 'validation_failed',
    fieldErrors: {[fieldName]: expect.any(String)},
  });
}
