import {createSlice} from '@reduxjs/toolkit';
import {ApiError} from '@api/ApiError';
import {KIOSK_SCREENS} from '@constants/routes';
import {selectVisit, visitEnded} from './visitSlice';

const SECRET_NAME = 'session';

/** @typedef {import('@api/schema').components['schemas']['SessionResponse']} Session */

export const sessionSlice = createSlice({
  name: 'session',
  /** @type {{current: Session | null, wasRevoked: boolean}} */
  initialState: {current: null, wasRevoked: false},
  reducers: {
    sessionStarted(state, {payload}) {
      state.current = payload;
      state.wasRevoked = false;
    },
    sessionRevoked(state) {
      state.wasRevoked = true;
    },
    sessionEnded(state) {
      state.current = null;
    },
    accessTokenRefreshed(state, {payload}) {
      if (state.current?.refreshToken === payload.refreshToken) {
        state.current.accessToken = payload.accessToken;
      }
    },
  },
  selectors: {
    selectSession: state => state.current,
    selectAdmin: state => state.current?.admin,
    selectWasRevoked: state => state.wasRevoked,
  },
});

export const {
  sessionStarted,
  sessionRevoked,
  sessionEnded,
  accessTokenRefreshed,
} = sessionSlice.actions;
export const {selectSession, selectAdmin, selectWasRevoked} =
  sessionSlice.selectors;

export const restoreSession =
  () =>
  async (dispatch, getState, {adapters}) => {
    const secret = await adapters.keychain.getSecret(SECRET_NAME);
    if (secret) {
      dispatch(sessionStarted(JSON.parse(secret)));
    }
  };

/** Starts a session that survives a restart. */
export const saveSession =
  session =>
  async (dispatch, getState, {adapters}) => {
    await adapters.keychain.setSecret(SECRET_NAME, JSON.stringify(session));
    dispatch(sessionStarted(session));
  };

export const clearSession =
  () =>
  async (dispatch, getState, {adapters, queryClient}) => {
    dispatch(sessionEnded());
    queryClient.clear();
    await adapters.keychain.removeSecret(SECRET_NAME);
  };

export const signIn =
  body =>
  async (dispatch, getState, {sendRequest}) =>
    dispatch(saveSession(await sendRequest('POST', '/auth/login', {body})));

export const signUp =
  body =>
  async (dispatch, getState, {sendRequest}) =>
    dispatch(saveSession(await sendRequest('POST', '/auth/signup', {body})));

const revokeSession =
  session =>
  (dispatch, getState, {sendRequest}) =>
    sendRequest('POST', '/auth/logout', {token: session.refreshToken}).catch(
      // Offline, the tokens are still erased from this device and later expire.
      () => {},
    );

export const signOut = () => async (dispatch, getState) => {
  const session = selectSession(getState());
  if (session) {
    dispatch(revokeSession(session));
    await dispatch(clearSession());
  }
};

/** Starts a session on a kiosk. Its tokens stay in memory. */
export const unlockKiosk =
  (body, orgId) =>
  async (dispatch, getState, {sendRequest}) => {
    const session = await sendRequest('POST', '/auth/login', {body});
    if (session.admin.orgId !== orgId) {
      dispatch(revokeSession(session));
      throw new ApiError(403, {
        code: 'other_organization',
        message: `admin.orgId must be ${orgId}, got ${session.admin.orgId}`,
      });
    }
    // After a cancellation, the person at the tablet may be an associate.
    if (selectVisit(getState()).screen !== KIOSK_SCREENS.adminUnlock) {
      dispatch(revokeSession(session));
      return;
    }
    dispatch(sessionStarted(session));
    dispatch(visitEnded());
  };
