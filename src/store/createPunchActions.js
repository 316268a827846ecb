import {KIOSK_SCREENS} from '@constants/routes';
import {createPunchDraft} from '@kiosk/punchFlow';
import {selectCatalog} from './kioskSlice';
import {selectVisit, visitChanged} from './visitSlice';

/** Takes a punch from the tap, through its steps, to storage. */
export function createPunchActions(runtime, {dispatch, getState}) {
  const getVisit = () => selectVisit(getState());

  async function saveDraft(draft) {
    const {visitId, associate, method} = getVisit();
    dispatch(visitChanged({isSaving: true}));
    let changes;
    try {
      const result = await runtime.recordPunches({associate, method, draft});
      changes = {
        // After a reported punch, the associate usually has a live one to make.
        screen: draft.reportedTime
          ? KIOSK_SCREENS.action
          : KIOSK_SCREENS.confirmation,
        associate: result.associate,
        expiredShiftChoice: null,
        recordedPunch: {
          type: result.associate.lastPunchType,
          punchTime: result.associate.lastPunchTime,
          jobId: result.associate.currentJobId ?? associate.currentJobId,
          shiftStartedAt: associate.shiftStartedAt,
        },
      };
    } catch {
      changes = {screen: KIOSK_SCREENS.action};
      // The next associate must not read the failure as their own.
      const currentId = getVisit().associate?.id ?? associate.id;
      const code = currentId === associate.id ? 'saveFailed' : 'interrupted';
      dispatch(visitChanged({notice: {code, tone: 'danger'}}));
    }
    if (getVisit().visitId === visitId) {
      dispatch(visitChanged({...changes, draft: null, isSaving: false}));
    }
  }

  function openNextStep({steps: [screen, ...steps], ...draft}) {
    if (screen) {
      dispatch(visitChanged({screen, draft: {...draft, steps}}));
    } else {
      saveDraft(draft);
    }
  }

  /** `fields` are further PunchDraft properties. A repeated tap has no effect. */
  function startPunch(type, fields) {
    const {associate, draft, isSaving, screen} = getVisit();
    const isOnStartScreen =
      screen === KIOSK_SCREENS.action || screen === KIOSK_SCREENS.missedPunch;
    if (isOnStartScreen && !draft && !isSaving) {
      const catalog = selectCatalog(getState());
      const time = runtime.clock.getTime();
      openNextStep(
        createPunchDraft({associate, catalog, time, type, ...fields}),
      );
    }
  }

  /** Has no effect unless `step` is on screen, so a repeated or late call is harmless. */
  function completeStep(step, fields) {
    const {draft, isSaving, screen} = getVisit();
    if (screen === step && !isSaving) {
      openNextStep({...draft, ...fields});
    }
  }

  return {startPunch, completeStep};
}
