import {createRequester} from '@api/createRequester';
import {createStore} from '@store/createStore';
import {createVisitActions} from '@store/createVisitActions';
import {statusChanged} from '@store/kioskSlice';
import {selectVisit} from '@store/visitSlice';
import {advanceTime, API_URL} from './createWorkplace';
import {startRuntime} from './startRuntime';

/** Starts the runtime, the store and the visit actions without a screen. */
export async function startKiosk(workplace) {
  const {adapters} = workplace;
  const runtime = await startRuntime(workplace);
  const sendRequest = createRequester(API_URL, adapters.fetch);
  const store = createStore({adapters, sendRequest});
  store.dispatch(statusChanged(runtime.status));
  const actions = createVisitActions(runtime, store);
  return {
    runtime,
    store,
    actions,
    getVisit: () => selectVisit(store.getState()),
    readCard(rawText) {
      actions.submitReaderInput({rawText, method: 'hid'});
      return advanceTime();
    },
  };
}
