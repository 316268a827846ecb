import {useEffect, useState} from 'react';
import {
  getDefaultCameraDevice,
  useCameraPermission,
} from 'react-native-vision-camera';

const STATUSES_BY_PERMISSION = {
  authorized: 'granted',
  'not-determined': 'undetermined',
  denied: 'denied',
  restricted: 'denied',
};

export function useCameraAccess() {
  const {status, requestPermission} = useCameraPermission();
  // useCameraDevice cannot distinguish a missing camera from a pending lookup.
  const [isCameraMissing, setIsCameraMissing] = useState(false);

  useEffect(() => {
    getDefaultCameraDevice('front').then(
      device => setIsCameraMissing(!device),
      () => setIsCameraMissing(true),
    );
  }, []);

  return {
    status: isCameraMissing ? 'unavailable' : STATUSES_BY_PERMISSION[status],
    requestPermission,
  };
}
