import {createSlice} from '@reduxjs/toolkit';

const SECRET_NAME = 'registration';

/** @typedef {import('@api/schema').components['schemas']['RegistrationResponse']} Registration */

export const kioskSlice = createSlice({
  name: 'kiosk',
  /** @type {{registration: Registration | null}} */
  initialState: {registration: null},
  reducers: {
    registrationChanged(state, {payload}) {
      state.registration = payload;
    },
  },
  selectors: {selectRegistration: state => state.registration},
});

const {registrationChanged} = kioskSlice.actions;
export const {selectRegistration} = kioskSlice.selectors;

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
    await keychain.setSecret(SECRET_NAME, JSON.stringify(registration));
    dispatch(registrationChanged(registration));
  };
