import {subscribeToChanges} from '@api/socket';
import {createAssociateCache} from './createAssociateCache';
import {createClock} from './createClock';
import {createDeviceRequester} from './createDeviceRequester';
import {createIdentifier} from './createIdentifier';
import {createLocalStates} from './createLocalStates';
import {createLockout} from './createLockout';
import {createPunchQueue} from './createPunchQueue';
import {createPunchRecorder} from './createPunchRecorder';
import {createRosterCache} from './createRosterCache';
import {createSynchronizer} from './createSynchronizer';

const CLEANUP_INTERVAL_MS = 24 * 60 * 60 * 1000;

/**
 * Everything that a registered tablet does without a screen. onStatusChange
 * receives any of {isOnline, unsentCount, rejectedCount, catalog}.
 */
export async function createKioskRuntime({
  registration: {orgId, deviceToken},
  adapters: {storage, netInfo, deviceInfo, createSocket},
  apiUrl,
  sendRequest,
  onStatusChange,
  onRetired,
  getDeviceTime,
}) {
  const clock = await createClock(storage, orgId, getDeviceTime);
  const [queue, roster, localStates, lockout] = await Promise.all([
    createPunchQueue(storage, orgId, reportQueue),
    createRosterCache(storage, orgId),
    createLocalStates(storage, orgId),
    createLockout(storage, orgId, clock.getTime),
  ]);
  const associateCache = createAssociateCache(storage, orgId, clock.getTime);
  const {sendDeviceRequest, stopRequests} = createDeviceRequester({
    sendRequest,
    deviceToken,
    appVersion: deviceInfo.getAppVersion(),
    clock,
    queue,
    onConnectionChange: isOnline => onStatusChange({isOnline}),
    onRetired,
  });
  const parts = {clock, queue, roster, localStates, sendDeviceRequest};
  const synchronizer = createSynchronizer({
    ...parts,
    onRosterChange: reportCatalog,
  });
  const storePunches = createPunchRecorder(parts);
  let cleanups = [];

  function reportQueue() {
    onStatusChange({
      unsentCount: queue.listRecords('queued').length,
      rejectedCount: queue.listRecords('rejected').length,
    });
  }

  function reportCatalog() {
    onStatusChange({catalog: roster.getCatalog()});
  }

  function removeExpiredEntries() {
    // A failure leaves the entries for the next run; readEntry ignores them.
    associateCache.removeExpiredEntries().catch(() => {});
  }

  function startRuntime() {
    reportQueue();
    reportCatalog();
    removeExpiredEntries();
    const cleanupTimer = setInterval(removeExpiredEntries, CLEANUP_INTERVAL_MS);
    synchronizer.startTimers();
    synchronizer.synchronize();
    cleanups = [
      () => clearInterval(cleanupTimer),
      netInfo.subscribe(synchronizer.synchronize),
      subscribeToChanges({
        createSocket,
        apiUrl,
        getToken: () => deviceToken,
        onChange: synchronizer.refreshRoster,
        onConnectionChange: synchronizer.synchronize,
        onRefused: synchronizer.synchronize,
      }),
    ];
  }

  function stopRuntime() {
    stopRequests();
    synchronizer.stopTimers();
    cleanups.splice(0).forEach(runCleanup => runCleanup());
  }

  async function recordPunches(request) {
    const result = await storePunches(request);
    synchronizer.deliverQueue();
    return result;
  }

  return {
    clock,
    queue,
    lockout,
    associateCache,
    identifier: createIdentifier(parts),
    sendDeviceRequest,
    synchronize: synchronizer.synchronize,
    recordPunches,
    startRuntime,
    stopRuntime,
  };
}
