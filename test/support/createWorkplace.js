import {createFakeBackend} from '../../dev/fakeBackend/createFakeBackend';
import {createFakeKeychain} from '../../dev/adapters/createFakeKeychain';
import {createFakeSocket} from '../../dev/adapters/createFakeSocket';
import {createMemoryStorage} from '../../dev/adapters/createMemoryStorage';
import {FakeGestureRoot} from '../../dev/adapters/FakeGestureRoot';

export const API_URL = 'https://api.example.com';
// Monday, 8:00 in America/New_York.
export const START_TIME = Date.parse('2026-06-01T12:00:00Z');
export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

/** Runs due timers and pending promises on Jest's fake clock. */
export function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Moves the clock without running the timers in between, as a sleep or power cut does. */
export function skipTime(durationMs) {
  jest.setSystemTime(Date.now() + durationMs);
}

/** An organization on the fake backend, and the adapters of one tablet. Uses fake timers. */
export function createWorkplace(settings) {
  jest.useFakeTimers({now: START_TIME});
  const backend = createFakeBackend({getTime: () => Date.now()});
  const {database, switches} = backend;
  const organization = database.createOrganization(settings);
  const connectivityListeners = new Set();
  const fetch = jest.fn(backend.fetch);

  function setOffline(isOffline) {
    switches.isOffline = isOffline;
    connectivityListeners.forEach(listener => listener(!isOffline));
  }

  return {
    ...backend,
    organization,
    connectivityListeners,
    setOffline,
    addAssociate: fields =>
      database.createAssociate(organization, {
        displayName: 'Maya Santos',
        badgeId: '004217',
        ...fields,
      }),
    addRow: (tableName, fields) =>
      database.insertRow(organization, tableName, {active: true, ...fields}),
    createCode: () => database.createPendingDevice(organization).code,
    retireDevices: () =>
      organization.devices.forEach(device => (device.status = 'retired')),
    listPunches: () => [...organization.punches.values()],
    adapters: {
      fetch,
      createSocket: createFakeSocket,
      storage: createMemoryStorage(),
      keychain: createFakeKeychain(createMemoryStorage()),
      netInfo: {
        subscribe(listener) {
          connectivityListeners.add(listener);
          return () => connectivityListeners.delete(listener);
        },
      },
      locale: {getLanguage: () => 'en', getTimeZone: () => 'Asia/Tokyo'},
      deviceInfo: {
        getLabel: async () => 'Test tablet',
        getAppVersion: () => '1.0.0',
      },
      camera: {
        useCameraAccess: () => ({status: 'granted'}),
        // Never reports that it is ready.
        PhotoCamera: () => null,
      },
      KeepAwake: () => null,
      GestureRoot: FakeGestureRoot,
    },
  };
}
