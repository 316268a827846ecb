import {createSlice} from '@reduxjs/toolkit';

const STORAGE_KEY = 'preferences';

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: {
    /** @type {'system' | 'light' | 'dark'} */
    themeMode: 'system',
    /** @type {'system' | 'en' | 'es'} */
    language: 'system',
  },
  reducers: {
    preferencesChanged: (state, {payload}) => ({...state, ...payload}),
  },
  selectors: {selectPreferences: state => state},
});

const {preferencesChanged} = preferencesSlice.actions;
export const {selectPreferences} = preferencesSlice.selectors;

export const restorePreferences =
  () =>
  async (dispatch, getState, {adapters}) => {
    const value = await adapters.storage.getItem(STORAGE_KEY);
    dispatch(preferencesChanged(JSON.parse(value)));
  };

export const savePreferences =
  changes =>
  (dispatch, getState, {adapters}) => {
    dispatch(preferencesChanged(changes));
    const value = JSON.stringify(selectPreferences(getState()));
    return adapters.storage.setItem(STORAGE_KEY, value);
  };
