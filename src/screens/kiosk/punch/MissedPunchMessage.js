import {useTranslation} from 'react-i18next';
import {AppText} from '@components/display/AppText';
import {Banner} from '@components/feedback/Banner';
import {useMissedPunchLayout} from './useMissedPunchLayout';

/**
 * The last punch and the instruction. In the compact layout, `errorMessage`
 * replaces them, because a banner would cover the keypad's last row.
 */
export function MissedPunchMessage({
  lastPunch,
  isClockOutForgotten,
  errorMessage,
}) {
  const {t} = useTranslation();
  const {isTablet, isCompact} = useMissedPunchLayout();
  const tone = isClockOutForgotten ? 'warning' : 'info';
  const message = [
    lastPunch && t('kiosk.missed.lastPunch', lastPunch),
    t(`kiosk.missed.${isClockOutForgotten ? 'forgottenMessage' : 'message'}`),
  ]
    .filter(Boolean)
    .join('\n');

  if (!isCompact) {
    return (
      <Banner
        tone={tone}
        variant={isTablet ? 'kioskBody' : 'caption'}
        message={message}
      />
    );
  }
  return (
    <AppText
      role="alert"
      variant={errorMessage ? 'bodyStrong' : 'caption'}
      color={errorMessage ? 'danger' : tone}>
      {errorMessage ?? message}
    </AppText>
  );
}
