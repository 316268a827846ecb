import {createStore} from '@store/createStore';
import {saveSession, selectSession} from '@store/sessionSlice';
import {ApiError, createConnectionError} from './ApiError';
import {createAdminRequester} from './createAdminRequester';
import {createQueryClient} from './createQueryClient';

const SESSION = {accessToken: 'expired', refreshToken: 'refresh'};
const REVOKED_ERROR = new ApiError(401, {code: 'session_revoked'});

/** A server that refuses the session's access token and accepts a refreshed one. */
async function answerAfterRefresh(method, path, {token}) {
  if (path === '/auth/refresh') {
    return {accessToken: 'refreshed'};
  }
  if (token !== 'refreshed') {
    throw new ApiError(401, {code: 'token_expired'});
  }
  return path;
}

function failRefresh(error) {
  return (method, path, options) =>
    path === '/auth/refresh'
      ? Promise.reject(error)
      : answerAfterRefresh(method, path, options);
}

async function createSignedInRequester(answerRequest) {
  const keychain = {setSecret: jest.fn(), removeSecret: jest.fn()};
  const queryClient = createQueryClient();
  const store = createStore({adapters: {keychain}, queryClient});
  await store.dispatch(saveSession(SESSION));
  const sendRequest = jest.fn(answerRequest);
  const sendAdminRequest = createAdminRequester(sendRequest, store);
  return {
    keychain,
    queryClient,
    store,
    getSession: () => selectSession(store.getState()),
    /** Resolves to the response body or the error. */
    requestPath: path => sendAdminRequest('GET', path).catch(error => error),
    countRefreshes: () =>
      sendRequest.mock.calls.filter(([, path]) => path === '/auth/refresh')
        .length,
  };
}

test('repeats a request after refreshing an expired token', async () => {
  const {requestPath} = await createSignedInRequester(answerAfterRefresh);

  expect(await requestPath('/jobs')).toBe('/jobs');
});

test('refreshes once for concurrent requests', async () => {
  const {requestPath, countRefreshes} =
    await createSignedInRequester(answerAfterRefresh);
  const paths = ['/jobs', '/sites', '/devices'];

  const results = await Promise.all(paths.map(requestPath));

  expect([results, countRefreshes()]).toEqual([paths, 1]);
});

test('reuses the refreshed token for later requests', async () => {
  const {requestPath, countRefreshes} =
    await createSignedInRequester(answerAfterRefresh);

  await requestPath('/jobs');
  await requestPath('/sites');

  expect(countRefreshes()).toBe(1);
});

test('erases a revoked session, its saved tokens and its cached data', async () => {
  const {requestPath, getSession, keychain, queryClient} =
    await createSignedInRequester(() => Promise.reject(REVOKED_ERROR));
  queryClient.setQueryData(['/jobs'], []);

  await requestPath('/jobs');

  expect(getSession()).toBeNull();
  expect(keychain.removeSecret).toHaveBeenCalledWith('session');
  expect(queryClient.getQueryData(['/jobs'])).toBeUndefined();
});

test('ends the session when the refresh token is revoked', async () => {
  const {requestPath, getSession} = await createSignedInRequester(
    failRefresh(REVOKED_ERROR),
  );

  await requestPath('/jobs');

  expect(getSession()).toBeNull();
});

test('keeps the session, and refreshes again, after a refresh fails offline', async () => {
  const {requestPath, getSession, countRefreshes} =
    await createSignedInRequester(failRefresh(createConnectionError('')));

  await requestPath('/jobs');
  await requestPath('/jobs');

  expect([getSession(), countRefreshes()]).toEqual([SESSION, 2]);
});

test('keeps the session after a 403', async () => {
  const {requestPath, getSession} = await createSignedInRequester(() =>
    Promise.reject(new ApiError(403, {code: 'wrong_password'})),
  );

  await requestPath('/account');

  expect(getSession()).toEqual(SESSION);
});

describe('when another administrator signs in during a request', () => {
  const NEXT_SESSION = {accessToken: 'refreshed', refreshToken: 'next'};

  async function failAfterNextSignIn(error) {
    const requester = await createSignedInRequester(
      async (method, path, {token}) => {
        if (token === NEXT_SESSION.accessToken) {
          return path;
        }
        await requester.store.dispatch(saveSession(NEXT_SESSION));
        throw error;
      },
    );
    return {...requester, result: await requester.requestPath('/jobs')};
  }

  test("a late 401 keeps the new administrator's session", async () => {
    const {getSession} = await failAfterNextSignIn(REVOKED_ERROR);

    expect(getSession()).toEqual(NEXT_SESSION);
  });

  test('the request is not repeated as the new administrator', async () => {
    const error = new ApiError(401, {code: 'token_expired'});

    const {result} = await failAfterNextSignIn(error);

    expect(result).toBe(error);
  });
});
