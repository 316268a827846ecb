import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {FloatingBanner} from '@components/feedback/FloatingBanner';
import {useTimeout} from '@hooks/useTimeout';
import {useKiosk} from '@providers/KioskProvider';
import {selectVisit} from '@store/visitSlice';

const NOTICE_DURATION_MS = 6000;

export function KioskNotice() {
  const {t} = useTranslation();
  const {actions} = useKiosk();
  const {notice} = useSelector(selectVisit);
  useTimeout(notice ? NOTICE_DURATION_MS : null, actions.dismissNotice, notice);
  return (
    notice && (
      <FloatingBanner
        isKiosk
        tone={notice.tone}
        message={t(`kiosk.notices.${notice.code}`, {lng: notice.language})}
      />
    )
  );
}
