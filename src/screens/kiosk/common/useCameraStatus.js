import {useEffect, useState} from 'react';
import {useAdapters} from '@providers/ServicesProvider';

/** Asks for the camera permission if it was never asked, and returns {status, reportError}. */
export function useCameraStatus() {
  const {status, requestPermission} = useAdapters().camera.useCameraAccess();
  const [failure, setFailure] = useState(null);
  const isUndetermined = status === 'undetermined' && failure === null;

  useEffect(() => {
    if (isUndetermined) {
      requestPermission().then(isGranted => isGranted || setFailure('denied'));
    }
  }, [isUndetermined, requestPermission]);

  return {
    status: failure ?? status,
    reportError: () => setFailure('unavailable'),
  };
}
