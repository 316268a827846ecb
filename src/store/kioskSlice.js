import {createSlice} from '@reduxjs/toolkit';
import {clearKioskState} from '@kiosk/storage';
import {signOut} from './sessionSlice';
import {visitEnded} from './visitSlice';

const SECRET_NAME = 'registration';

/** @typedef {import('@api/schema').components['schemas']['RegistrationResponse']} Registration */

const INITIAL_STATUS = {
  isOnline: true,
  unsentCount: 0,
  rejectedCount: 0,
  /** {serverTime, siteName, settings, jobs, questions}, or null before the first refresh. */
  catalog: null,
};

export const kioskSlice = createSlice({
  name: 'kiosk',
  initialState: {
    /** @type {Registration | null} */
    registration: null,
    ...INITIAL_STATUS,
  },
  reducers: {
    registrationChanged: (state, {payload}) => ({
      registration: payload,
      ...INITIAL_STATUS,
    }),
    statusChanged(state, {payload}) {
      Object.assign(state, payload);
    },
  },
  selectors: {
    selectRegistration: state => state.registration,
    selectCatalog: state => state.catalog,
    selectIsOnline: state => state.isOnline,
    selectKioskStatus: state => state,
  },
});

const {registrationChanged} = kioskSlice.actions;
export const {statusChanged} = kioskSlice.actions;
export const {
  selectRegistration,
  selectCatalog,
  selectIsOnline,
  selectKioskStatus,
} = kioskSlice.selectors;

export const restoreRegistration =
  () =>
  async (dispatch, getState, {adapters}) => {
    const secret = await adapters.keychain.getSecret(SECRET_NAME);
    dispatch(registrationChanged(JSON.parse(secret)));
  };

export const registerDevice =
  code =>
  async (dispatch, getState, {adapters, sendRequest}) => {
    const {deviceInfo, keychain} = adapters;
    const registration = await sendRequest('POST', '/devices/register', {
      body: {
        code,
        label: await deviceInfo.getLabel(),
        appVersion: deviceInfo.getAppVersion(),
      },
    });
    // An interrupted unregistration can have left an earlier roster behind.
    await clearKioskState(adapters.storage);
    await keychain.setSecret(SECRET_NAME, JSON.stringify(registration));
    dispatch(registrationChanged(registration));
  };

/** Clears the token, roster and schedules. Unsent punches and photos stay. */
export const unregisterDevice =
  () =>
  async (dispatch, getState, {adapters}) => {
    dispatch(signOut());
    dispatch(registrationChanged(null));
    dispatch(visitEnded());
    await adapters.keychain.removeSecret(SECRET_NAME);
    await clearKioskState(adapters.storage);
  };
