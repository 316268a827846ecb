import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import KeepAwake from '@sayem314/react-native-keep-awake';
import {getDeviceName, getVersion} from 'react-native-device-info';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {getLocales, getTimeZone} from 'react-native-localize';
import {io} from 'socket.io-client';
import {compressPhoto} from './camera/compressPhoto';
import {PhotoCamera} from './camera/PhotoCamera';
import {QrScanner} from './camera/QrScanner';
import {useCameraAccess} from './camera/useCameraAccess';
import {createBatchedStorage} from './createBatchedStorage';
import {createKeychain} from './createKeychain';
import {createNetInfo} from './createNetInfo';
import {pickSpreadsheet, shareFile} from './files';
import {WallClockPicker} from './WallClockPicker';

/** @returns {import('@providers/adapters').Adapters} */
export function createNativeAdapters() {
  return {
    fetch,
    createSocket: io,
    storage: createBatchedStorage(createAsyncStorage('timecard')),
    keychain: createKeychain(createAsyncStorage('installation')),
    netInfo: createNetInfo(),
    locale: {getLanguage: () => getLocales()[0].languageCode, getTimeZone},
    deviceInfo: {getLabel: getDeviceName, getAppVersion: getVersion},
    camera: {useCameraAccess, QrScanner, PhotoCamera},
    compressPhoto,
    shareFile,
    pickSpreadsheet,
    DatePicker: WallClockPicker,
    KeepAwake,
    GestureRoot: GestureHandlerRootView,
  };
}
