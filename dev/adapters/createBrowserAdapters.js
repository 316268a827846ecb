import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {io} from 'socket.io-client';
import {version} from '../../package.json';
import {BrowserDatePicker} from './BrowserDatePicker';
import {downloadFile, pickBrowserFile} from './browserFiles';
import {createFakeCamera} from './camera/createFakeCamera';
import {compressPhoto} from './camera/images';
import {recordShownQrCodes} from './camera/shownQrCodes';
import {createFakeKeychain} from './createFakeKeychain';
import {FakeGestureRoot} from './FakeGestureRoot';

function subscribeToConnectivity(listener) {
  const notifyListener = () => listener(navigator.onLine);
  window.addEventListener('online', notifyListener);
  window.addEventListener('offline', notifyListener);
  return () => {
    window.removeEventListener('online', notifyListener);
    window.removeEventListener('offline', notifyListener);
  };
}

/**
 * The query parameter `device` names a separate storage, so that one browser
 * can be a tablet in one tab and an administrator's phone in another.
 * `camera` sets the initial CameraStatus.
 *
 * @returns {import('@providers/adapters').Adapters}
 */
export function createBrowserAdapters() {
  const query = new URLSearchParams(location.search);
  const deviceName = query.get('device') ?? 'tablet';
  recordShownQrCodes();
  return {
    fetch: request => fetch(request),
    createSocket: io,
    storage: createAsyncStorage(`${deviceName}-storage`),
    keychain: createFakeKeychain(createAsyncStorage(`${deviceName}-keychain`)),
    netInfo: {subscribe: subscribeToConnectivity},
    locale: {
      getLanguage: () => navigator.language.split('-')[0],
      getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
    deviceInfo: {
      getLabel: async () => 'Browser preview',
      getAppVersion: () => version,
    },
    camera: createFakeCamera(query.get('camera') ?? 'granted'),
    compressPhoto,
    shareFile: downloadFile,
    pickSpreadsheet: pickBrowserFile,
    DatePicker: BrowserDatePicker,
    KeepAwake: () => null,
    GestureRoot: FakeGestureRoot,
  };
}
