import {useTranslation} from 'react-i18next';
import {FloatingBanner} from './FloatingBanner';

export function CountdownNotice({remainingSeconds}) {
  const {t} = useTranslation();
  return (
    remainingSeconds !== null && (
      <FloatingBanner
        tone="warning"
        icon="timer-sand"
        message={t('kiosk.countdown', {seconds: remainingSeconds})}
      />
    )
  );
}
