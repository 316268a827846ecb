import {KIOSK_SCREENS} from '@constants/routes';
import {parseReaderInput} from '@kiosk/readerInput';
import {selectCatalog} from './kioskSlice';
import {selectVisit} from './visitSlice';

const REPEATED_READ_INTERVAL_MS = 2000;

/** Decides which of the reader's reads start an identification. */
export function createReaderActions({getState}, identificationActions) {
  let lastRead = null;

  function isRepeatedRead(badgeId) {
    const time = Date.now();
    const {associate, screen} = selectVisit(getState());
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
      identificationActions.refuseUnreadableCard();
    } else if (!isRepeatedRead(badgeId.toUpperCase())) {
      identificationActions.identifyAssociate({badgeId}, read.method);
    }
  }

  return {submitReaderInput};
}
