import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {KIOSK_SCREENS} from '@constants/routes';
import {useTimeout} from '@hooks/useTimeout';
import {useKiosk} from '@providers/KioskProvider';
import {useAdapters} from '@providers/ServicesProvider';
import {KioskScreen} from '../common/KioskScreen';
import {useCameraStatus} from '../common/useCameraStatus';
import {Viewfinder} from '../common/Viewfinder';

// Lets the exposure settle and the associate look up.
const CAPTURE_DELAY_MS = 1000;
// Past this, the punch proceeds without a photo.
const CAMERA_TIMEOUT_MS = 8000;

export function PhotoScreen({visit, associate}) {
  const {t} = useTranslation();
  const {actions} = useKiosk();
  const {camera, compressPhoto} = useAdapters();
  const {status, reportError} = useCameraStatus();
  const cameraRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const isUnusable = status === 'denied' || status === 'unavailable';
  const completeStep = photo =>
    actions.completeStep(KIOSK_SCREENS.photo, {photo});

  async function capturePhoto() {
    let photo = null;
    try {
      photo = await compressPhoto(await cameraRef.current.takePhoto());
    } catch {
      // The punch proceeds, flagged as missing its photo.
    }
    // The ref is null if this visit has ended and the screen may be another associate's.
    if (cameraRef.current) {
      completeStep(photo);
    }
  }

  useTimeout(isReady ? CAPTURE_DELAY_MS : null, capturePhoto);
  useTimeout(isUnusable ? 0 : CAMERA_TIMEOUT_MS, () => completeStep(null));

  return (
    <KioskScreen
      title={t(`punchTypes.${visit.draft.types.at(-1)}`)}
      subtitle={associate.displayName}
      exitLabel={t('common.cancel')}>
      <Viewfinder instruction={t('kiosk.photo.instruction')}>
        {style =>
          status === 'granted' && (
            <camera.PhotoCamera
              ref={cameraRef}
              style={style}
              onReady={() => setIsReady(true)}
              onError={reportError}
            />
          )
        }
      </Viewfinder>
    </KioskScreen>
  );
}
