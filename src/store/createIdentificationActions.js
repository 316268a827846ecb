import {KIOSK_SCREENS} from '@constants/routes';
import {hashQrToken} from '@kiosk/createIdentifier';
import {parseReaderInput} from '@kiosk/readerInput';
import {selectCatalog} from './kioskSlice';
import {
  selectVisit,
  visitChanged,
  visitEnded,
  visitStarted,
} from './visitSlice';

const REPEATED_READ_INTERVAL_MS = 2000;

/** The ways in which a visit begins. */
export function createIdentificationActions(
  runtime,
  {dispatch, getState},
  punchActions,
) {
  const {identifier, lockout} = runtime;
  let latestAttempt = null;
  let lastRead = null;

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
      dispatch(visitChanged({associate: current}));
    } else if (current) {
      dispatch(visitStarted({associate: current, method}));
    } else {
      leavePreviousVisit();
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

  function isRepeatedRead(badgeId) {
    const time = Date.now();
    const {associate, screen} = getVisit();
    const isRepeated =
      (lastRead?.badgeId === badgeId &&
        Math.abs(time - lastRead.time) < REPEATED_READ_INTERVAL_MS) ||
      (associate?.badgeId.toUpperCase() === badgeId &&
        screen !== KIOSK_SCREENS.confirmation);
    lastRead = isRepeated ? lastRead : {badgeId, time};
    return isRepeated;
  }

  /** @param {{rawText: string, method: 'hid' | 'badge'}} read */
  function submitReaderInput(read) {
    const {allowHid, allowBadge} = selectCatalog(getState()).settings;
    const {outcome, badgeId} = parseReaderInput(read);
    if (
      outcome === 'ignored' ||
      !(read.method === 'hid' ? allowHid : allowBadge)
    ) {
      return;
    }
    if (outcome === 'unreadable') {
      leavePreviousVisit();
      showError('unreadableCard');
    } else if (!isRepeatedRead(badgeId.toUpperCase())) {
      identifyAssociate({badgeId}, read.method);
    }
  }

  return {
    submitReaderInput,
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
