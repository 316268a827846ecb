import {useSyncExternalStore} from 'react';
import {FakePhotoCamera} from './FakePhotoCamera';
import {FakeQrScanner} from './FakeQrScanner';

/**
 * @param {import('@providers/adapters').CameraStatus} initialStatus
 *   `undetermined` becomes `granted` when permission is requested.
 * @returns {import('@providers/adapters').Camera}
 */
export function createFakeCamera(initialStatus) {
  const listeners = new Set();
  let status = initialStatus;

  function subscribeToStatus(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  async function requestPermission() {
    if (status === 'undetermined') {
      status = 'granted';
      listeners.forEach(listener => listener());
    }
    return status === 'granted';
  }

  function useCameraAccess() {
    return {
      status: useSyncExternalStore(subscribeToStatus, () => status),
      requestPermission,
    };
  }

  return {
    useCameraAccess,
    QrScanner: FakeQrScanner,
    PhotoCamera: FakePhotoCamera,
  };
}
