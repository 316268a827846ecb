import {KIOSK_SCREENS} from '@constants/routes';
import {createIdentificationActions} from './createIdentificationActions';
import {createPunchActions} from './createPunchActions';
import {createReaderActions} from './createReaderActions';
import {selectVisit, visitChanged, visitEnded} from './visitSlice';

/** Everything that the kiosk's screens can do, bound to a runtime and a store. */
export function createVisitActions(runtime, store) {
  const {dispatch, getState} = store;
  const punchActions = createPunchActions(runtime, store);
  const identificationActions = createIdentificationActions(
    runtime,
    store,
    punchActions,
  );
  const getVisit = () => selectVisit(getState());
  const changeVisit = changes => dispatch(visitChanged(changes));
  const endVisit = () => dispatch(visitEnded());

  /** Leaves the current screen, discarding any draft. */
  function leaveScreen() {
    const {associate, screen, isSaving} = getVisit();
    if (isSaving) {
      return;
    }
    if (!associate) {
      changeVisit({screen: KIOSK_SCREENS.idle, isIdentifying: false});
    } else if (
      [KIOSK_SCREENS.action, KIOSK_SCREENS.confirmation].includes(screen)
    ) {
      endVisit();
    } else {
      changeVisit({screen: KIOSK_SCREENS.action, draft: null});
    }
  }

  /** Ends the visit after the idle timeout, and says so if that discards input. */
  function expireVisit() {
    const {draft, screen, language, isSaving} = getVisit();
    if (isSaving) {
      return;
    }
    endVisit();
    if (draft || screen === KIOSK_SCREENS.missedPunch) {
      changeVisit({notice: {code: 'timedOut', tone: 'warning', language}});
    }
  }

  return {
    ...punchActions,
    ...identificationActions,
    ...createReaderActions(store, identificationActions),
    endVisit,
    expireVisit,
    leaveScreen,
    openScreen: screen => changeVisit({screen}),
    setLanguage: language => changeVisit({language}),
    setExpiredShiftChoice: expiredShiftChoice =>
      changeVisit({expiredShiftChoice, screen: KIOSK_SCREENS.action}),
    dismissNotice: () => changeVisit({notice: null}),
  };
}
