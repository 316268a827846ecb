/* eslint-env browser */
import {createRequester} from './createRequester';

const API_URL = 'https://timecard.example';
const SERVER_TIME = 1_800_000_000_000;
const PORTAL_PAGE = '<html><body>Sign in to Guest Wi-Fi</body></html>';

function buildApiResponse(status, body) {
  return new Response(body && JSON.stringify(body), {
    status,
    headers: {'X-Server-Time': String(SERVER_TIME)},
  });
}

function createStubRequester(response) {
  const fetch = jest.fn(async () => response);
  return {fetch, sendRequest: createRequester(API_URL, fetch)};
}

function stallUntilAborted(request) {
  return new Promise((resolve, reject) =>
    request.signal.addEventListener('abort', () =>
      reject(new Error('Aborted')),
    ),
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('resolves to the response body', async () => {
  const {sendRequest} = createStubRequester(buildApiResponse(200, {name: 'A'}));

  await expect(sendRequest('GET', '/settings')).resolves.toEqual({name: 'A'});
});

test('sends the token as a bearer header', async () => {
  const {fetch, sendRequest} = createStubRequester(buildApiResponse(204));

  await sendRequest('POST', '/auth/logout', {token: 'secret'});

  const [request] = fetch.mock.calls[0];
  expect(request.headers.get('Authorization')).toBe('Bearer secret');
});

test('omits the Authorization header without a token', async () => {
  const {fetch, sendRequest} = createStubRequester(buildApiResponse(200, {}));

  await sendRequest('GET', '/health');

  const [request] = fetch.mock.calls[0];
  expect(request.headers.has('Authorization')).toBe(false);
});

test('rejects with the status, code and field errors of a refusal', async () => {
  const body = {code: 'validation_failed', fieldErrors: {name: 'too long'}};
  const {sendRequest} = createStubRequester(buildApiResponse(422, body));

  await expect(sendRequest('PATCH', '/settings')).rejects.toMatchObject({
    status: 422,
    ...body,
  });
});

test('reports the server time of a refusal too', async () => {
  const response = buildApiResponse(404, {code: 'not_found'});
  const {sendRequest} = createStubRequester(response);
  const onServerTime = jest.fn();

  await sendRequest('GET', '/settings', {onServerTime}).catch(() => {});

  expect(onServerTime).toHaveBeenCalledWith(SERVER_TIME);
});

test('treats a network failure as no connection', async () => {
  const fetch = () => Promise.reject(new TypeError('Network request failed'));

  await expect(
    createRequester(API_URL, fetch)('GET', '/settings'),
  ).rejects.toMatchObject({status: 0, code: 'no_connection'});
});

test.each([
  ['a portal page', 200, PORTAL_PAGE],
  ['a portal page', 403, PORTAL_PAGE],
  ['an empty response', 204, null],
  ["another server's JSON", 200, '{"ok": true}'],
  ["another server's JSON", 401, '{"code": "device_retired"}'],
  ["a proxy's error page", 502, 'Bad Gateway'],
])('treats %s with status %d as no connection', async (name, status, body) => {
  const {sendRequest} = createStubRequester(new Response(body, {status}));

  await expect(sendRequest('POST', '/punches')).rejects.toMatchObject({
    status: 0,
    code: 'no_connection',
  });
});

test.each([
  ['10 s by default', undefined, 10_000],
  ['timeoutMs', 1000, 1000],
])('times out after %s', async (name, timeoutMs, expectedMs) => {
  const sendRequest = createRequester(API_URL, stallUntilAborted);
  const onError = jest.fn();
  sendRequest('GET', '/roster', {timeoutMs}).catch(onError);

  await jest.advanceTimersByTimeAsync(expectedMs - 1);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(onError.mock.calls[0][0].code).toBe('no_connection');
});

test('clears the timeout after a response', async () => {
  const {fetch, sendRequest} = createStubRequester(buildApiResponse(200, {}));

  await sendRequest('GET', '/settings');
  jest.advanceTimersByTime(10_000);

  const [request] = fetch.mock.calls[0];
  expect(request.signal.aborted).toBe(false);
});
