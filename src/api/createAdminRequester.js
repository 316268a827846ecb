import {
  accessTokenRefreshed,
  clearSession,
  selectSession,
  sessionRevoked,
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

  const isCurrentSession = session =>
    getSession()?.refreshToken === session?.refreshToken;

  async function sendWithRefresh(session, sendWithToken) {
    try {
      return await sendWithToken(session?.accessToken);
    } catch (error) {
      if (error.code !== 'token_expired') {
        throw error;
      }
      if (getSession()?.accessToken === session.accessToken) {
        await refreshAccessToken();
      }
      // On a kiosk, another administrator may have signed in meanwhile.
      if (!isCurrentSession(session)) {
        throw error;
      }
      return sendWithToken(getSession().accessToken);
    }
  }

  return async function sendAdminRequest(method, path, options) {
    const session = getSession();
    try {
      return await sendWithRefresh(session, token =>
        sendRequest(method, path, {...options, token}),
      );
    } catch (error) {
      if (error.status === 401 && session && isCurrentSession(session)) {
        store.dispatch(sessionRevoked());
        await store.dispatch(clearSession());
      }
      throw error;
    }
  };
}
