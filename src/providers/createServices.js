import {createAdminRequester} from '@api/createAdminRequester';
import {createQueryClient} from '@api/createQueryClient';
import {createRequester} from '@api/createRequester';
import {createStore} from '@store/createStore';
import {restoreRegistration, selectRegistration} from '@store/kioskSlice';
import {restorePreferences} from '@store/preferencesSlice';
import {restoreSession} from '@store/sessionSlice';

/**
 * Creates the objects that live as long as the app, and restores saved state.
 *
 * @param {import('./adapters').Adapters} adapters
 */
export async function createServices(adapters, apiUrl) {
  const sendRequest = createRequester(apiUrl, adapters.fetch);
  const queryClient = createQueryClient();
  const store = createStore({adapters, sendRequest, queryClient});
  await Promise.all([
    store.dispatch(restorePreferences()),
    store.dispatch(restoreRegistration()),
  ]);
  // A kiosk always starts locked.
  if (!selectRegistration(store.getState())) {
    await store.dispatch(restoreSession());
  }
  return {
    adapters,
    apiUrl,
    queryClient,
    store,
    sendRequest,
    sendAdminRequest: createAdminRequester(sendRequest, store),
  };
}
