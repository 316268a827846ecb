import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Button} from '@components/buttons/Button';
import {useKiosk} from '@providers/KioskProvider';
import {useAdapters} from '@providers/ServicesProvider';
import {selectCatalog} from '@store/kioskSlice';
import {selectVisit} from '@store/visitSlice';
import {KioskMessage} from '../common/KioskMessage';
import {KioskScreen} from '../common/KioskScreen';
import {useCameraStatus} from '../common/useCameraStatus';
import {Viewfinder} from '../common/Viewfinder';

function getAlternative({allowBadge, allowHid}) {
  if (allowBadge) {
    return 'useBadge';
  }
  return allowHid ? 'useCard' : 'askSupervisor';
}

export function QrScanScreen() {
  const {t} = useTranslation();
  const {actions} = useKiosk();
  const {QrScanner} = useAdapters().camera;
  const {settings} = useSelector(selectCatalog);
  const {isIdentifying} = useSelector(selectVisit);
  const {status, reportError} = useCameraStatus();

  return (
    <KioskScreen title={t('kiosk.idle.scanQr')} exitLabel={t('common.cancel')}>
      {status === 'granted' ? (
        <Viewfinder
          instruction={t(
            isIdentifying ? 'kiosk.idle.checking' : 'kiosk.scan.instruction',
          )}>
          {style => (
            <QrScanner
              style={style}
              onScan={actions.submitQrCode}
              onError={reportError}
            />
          )}
        </Viewfinder>
      ) : (
        <KioskMessage
          icon={
            status === 'undetermined' ? 'camera-outline' : 'camera-off-outline'
          }
          tone={status === 'undetermined' ? 'info' : 'warning'}
          title={t(`kiosk.scan.${status}`)}
          message={t(`kiosk.scan.${getAlternative(settings)}`)}>
          {settings.allowBadge && (
            <Button
              size="large"
              icon="dialpad"
              label={t('kiosk.idle.enterBadge')}
              onPress={actions.leaveScreen}
            />
          )}
        </KioskMessage>
      )}
    </KioskScreen>
  );
}
