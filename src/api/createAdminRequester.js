import {
  accessTokenRefreshed,
  clearSession,
  selectSession,
} from '@store/sessionSlice';

/**
 * Sends requests as the signed-in administrator. An expired access token is
 * refreshed once, however many requests are waiting for it.
 *
 * @returns {import('./createRequester').Requester}
 */
export function createAdminRequester(sendRequest, store) {
  let pendingRefresh = null;

  const getSession = () => selectSession(store.getState());

  function refreshAccessToken() {
    const refreshToken = getSession()?.refreshToken;
    pendingRefresh ??= sendRequest('POST', '/auth/refresh', {
      token: refreshToken,
    })
      .then(({accessToken}) =>
        store.dispatch(accessTokenRefreshed({accessToken, refreshToken})),
      )
      .finally(() => {
        pendingRefresh = null;
      });
    return pendingRefresh;
  }

  async function sendWithRefresh(method, path, options) {
    const token = getSession()?.accessToken;
    try {
      return await sendRequest(method, path, {...options, token});
    } catch (error) {
      if (error.code !== 'token_expired') {
        throw error;
      }
      if (getSession()?.accessToken === token) {
        await refreshAccessToken();
      }
      return sendRequest(method, path, {
        ...options,
        token: getSession()?.accessToken,
      });
    }
  }

  return async function sendAdminRequest(method, path, options) {
    const refreshToken = getSession()?.refreshToken;
    try {
      return await sendWithRefresh(method, path, options);
    } catch (error) {
      const isSameSession = getSession()?.refreshToken === refreshToken;
      if (error.status === 401 && isSameSession) {
        await store.dispatch(clearSession());
      }
      throw error;
    }
  };
}
