import {KIOSK_SCREENS} from '@constants/routes';
import {hashQrToken} from '@kiosk/createIdentifier';
import {
  selectVisit,
  visitChanged,
  visitEnded,
  visitStarted,
} from './visitSlice';

/** The ways in which a visit begins. */
export function createIdentificationActions(
  runtime,
  {dispatch, getState},
  punchActions,
) {
  const {identifier, lockout} = runtime;
  let latestAttempt = null;

  const getVisit = () => selectVisit(getState());
  const showError = code =>
    dispatch(visitChanged({notice: {code, tone: 'danger'}}));

  /**
   * Ends the previous associate's visit, so that nobody punches as them.
   * Returns whether that discarded an unfinished punch.
   */
  function leavePreviousVisit() {
    // A punch that waits only for its photo is complete, and is recorded without it.
    punchActions.completeStep(KIOSK_SCREENS.photo, {photo: null});
    const {associate, draft, isSaving} = getVisit();
    if (associate) {
      dispatch(visitEnded());
    }
    return draft !== null && !isSaving;
  }

  function refuseCredential(credential) {
    lockout.recordFailure();
    dispatch(visitChanged({screen: KIOSK_SCREENS.idle}));
    showError(credential.badgeId ? 'unknownBadge' : 'unknownQrCode');
  }

  /** Input that was entered for the previous status would be the wrong punch. */
  function updateAssociate(current) {
    const {associate, draft, screen} = getVisit();
    dispatch(visitChanged({associate: current}));
    if (
      current.status !== associate.status &&
      (draft || screen === KIOSK_SCREENS.missedPunch)
    ) {
      dispatch(
        visitChanged({
          screen: KIOSK_SCREENS.action,
          draft: null,
          notice: {code: 'statusChanged', tone: 'warning'},
        }),
      );
    }
  }

  /** Corrects a visit that began from the cache, if the server knows better. */
  async function verifyVisit(credential, method) {
    const {visitId, associate} = getVisit();
    const current = await identifier.fetchAssociate(credential, {
      isBlocking: false,
    });
    const visit = getVisit();
    if (visit.visitId !== visitId || visit.isSaving || visit.recordedPunch) {
      return;
    }
    if (current?.id === associate.id) {
      updateAssociate(current);
    } else if (current) {
      dispatch(visitStarted({associate: current, method}));
    } else {
      dispatch(visitEnded());
      refuseCredential(credential);
      runtime.synchronize();
    }
  }

  async function identifyAssociate(credential, method) {
    if (lockout.getLockEndTime()) {
      return;
    }
    const attempt = (latestAttempt = {});
    const wasDraftDiscarded = leavePreviousVisit();
    // A QR token can have been replaced a moment ago, so the server decides first.
    const cached =
      method !== 'qr' && identifier.findCachedAssociate(credential);
    if (cached) {
      dispatch(visitStarted({associate: cached, method}));
      verifyVisit(credential, method);
    } else {
      dispatch(visitChanged({isIdentifying: true}));
      const associate = await identifier.fetchAssociate(credential, {
        isBlocking: true,
      });
      if (attempt !== latestAttempt || !getVisit().isIdentifying) {
        return;
      }
      dispatch(visitChanged({isIdentifying: false}));
      if (!associate) {
        refuseCredential(credential);
        return;
      }
      dispatch(visitStarted({associate, method}));
    }
    if (wasDraftDiscarded) {
      dispatch(visitChanged({notice: {code: 'interrupted', tone: 'warning'}}));
    }
  }

  return {
    identifyAssociate,
    refuseUnreadableCard() {
      leavePreviousVisit();
      showError('unreadableCard');
    },
    submitBadge: badgeId => identifyAssociate({badgeId}, 'badge'),
    submitQrCode(text) {
      // The scanner reports the same code in every frame.
      const {isIdentifying, screen} = getVisit();
      if (screen === KIOSK_SCREENS.qrScan && !isIdentifying) {
        identifyAssociate({qrTokenHash: hashQrToken(text)}, 'qr');
      }
    },
  };
}
