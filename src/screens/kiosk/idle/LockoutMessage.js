import {useTranslation} from 'react-i18next';
import {useCurrentTime} from '@hooks/useCurrentTime';
import {useTimeout} from '@hooks/useTimeout';
import {useKiosk} from '@providers/KioskProvider';
import {KioskMessage} from '../common/KioskMessage';

export function LockoutMessage({lockEndTime, onEnd}) {
  const {t} = useTranslation();
  const {clock} = useKiosk().runtime;
  const time = useCurrentTime(1000, clock.getTime);
  const seconds = Math.ceil((lockEndTime - time) / 1000);
  useTimeout(
    seconds <= 1 ? Math.max(0, lockEndTime - time) : null,
    onEnd,
    time,
  );
  return (
    <KioskMessage
      icon="lock-clock"
      tone="danger"
      title={t('kiosk.lockout.title')}
      message={t('kiosk.lockout.message', {count: Math.max(1, seconds)})}
    />
  );
}
