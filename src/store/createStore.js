import {combineSlices, configureStore} from '@reduxjs/toolkit';
import {kioskSlice} from './kioskSlice';
import {preferencesSlice} from './preferencesSlice';
import {sessionSlice} from './sessionSlice';
import {visitSlice} from './visitSlice';

/** @param {{adapters, sendRequest, queryClient}} extraArgument Passed to every thunk. */
export function createStore(extraArgument) {
  return configureStore({
    reducer: combineSlices(
      kioskSlice,
      preferencesSlice,
      sessionSlice,
      visitSlice,
    ),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({thunk: {extraArgument}}),
    // The store holds tokens.
    devTools: false,
  });
}
