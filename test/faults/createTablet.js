import {setImmediate as yieldToEventLoop} from 'timers/promises';
import {createRequester} from '@api/createRequester';
import {createKioskRuntime} from '@kiosk/createKioskRuntime';
import {listAllowedPunchTypes} from '@kiosk/transitions';
import {createFakeSocket} from '../../dev/adapters/createFakeSocket';
import {createMemoryStorage} from '../../dev/adapters/createMemoryStorage';
import {createFaultyFetch, REQUEST_TIMEOUT_MS} from './createFaultyFetch';

const HOUR_MS = 3_600_000;
const CLOCK_ERRORS_MS = [
  0,
  0,
  0,
  -30_000,
  0.2 * HOUR_MS,
  -3 * HOUR_MS,
  20 * HOUR_MS,
  -27 * 8766 * HOUR_MS,
];
const MAX_SYNCHRONIZE_COUNT = 200;

/** One app process's access to storage. After it is killed, its pending calls never run. */
function openStorage(storage, appProcess) {
  const entries = Object.entries(storage).map(([name, callMethod]) => [
    name,
    async (...methodArguments) => {
      await yieldToEventLoop();
      return appProcess.isKilled
        ? new Promise(() => {})
        : callMethod(...methodArguments);
    },
  ]);
  return Object.fromEntries(entries);
}

/** The app's kiosk runtime, on storage that outlives it and a network that fails. */
export async function createTablet({apiUrl, registration, random, countFault}) {
  const storage = createMemoryStorage();
  const network = {isOffline: false, hasFaults: false};
  const sendRequest = createRequester(
    apiUrl,
    createFaultyFetch(network, random, countFault),
  );
  let clockErrorMs = 0;
  let appProcess;
  let runtime;

  async function launchApp() {
    appProcess = {isKilled: false};
    runtime = await createKioskRuntime({
      registration,
      apiUrl,
      adapters: {
        storage: openStorage(storage, appProcess),
        netInfo: {subscribe: () => () => {}},
        deviceInfo: {getAppVersion: () => '1.0.0'},
        createSocket: createFakeSocket,
      },
      sendRequest: (method, path, options) =>
        sendRequest(method, path, {
          ...options,
          timeoutMs: network.hasFaults ? REQUEST_TIMEOUT_MS : undefined,
        }),
      getDeviceTime: () => Date.now() + clockErrorMs,
      onStatusChange() {},
    });
    runtime.startRuntime();
  }

  function killApp() {
    appProcess.isKilled = true;
    runtime.stopRuntime();
  }

  /** Resolves once the queue is empty and the roster is current. */
  async function drainQueue() {
    Object.assign(network, {isOffline: false, hasFaults: false});
    for (let count = 0; count < MAX_SYNCHRONIZE_COUNT; count++) {
      if (await runtime.synchronize()) {
        return;
      }
    }
    throw new Error(`synchronize failed ${MAX_SYNCHRONIZE_COUNT} times`);
  }

  async function injectDeviceFaults() {
    network.hasFaults = true;
    if (random.drawChance(network.isOffline ? 0.05 : 0.015)) {
      network.isOffline = !network.isOffline;
      countFault(network.isOffline ? 'disconnection' : 'reconnection');
    }
    if (random.drawChance(0.02)) {
      clockErrorMs = random.drawItem(CLOCK_ERRORS_MS);
      countFault('clockChange');
    }
    if (random.drawChance(0.02)) {
      killApp();
      await launchApp();
      countFault('appRestart');
    }
  }

  /** Makes a punch that the Action screen would allow, and resolves to it once confirmed. */
  async function recordPunch(badgeId, jobIds) {
    const {identifier} = runtime;
    if (random.drawChance(0.7)) {
      await identifier.fetchAssociate({badgeId}, {isBlocking: true});
    }
    const associate = identifier.findCachedAssociate({badgeId});
    const type = random.drawItem(listAllowedPunchTypes(associate.status));
    const isOutOnBreak = type === 'out' && associate.status === 'break';
    const {punches} = await runtime.recordPunches({
      associate,
      method: 'hid',
      draft: {
        types: isOutOnBreak ? ['breakEnd', 'out'] : [type],
        jobId: type === 'transfer' ? random.drawItem(jobIds) : undefined,
        questions: [],
      },
    });
    return punches;
  }

  await launchApp();
  await drainQueue();
  return {
    injectDeviceFaults,
    recordPunch,
    drainQueue,
    killApp,
    getAssociate: id => runtime.identifier.getAssociate(id),
  };
}
