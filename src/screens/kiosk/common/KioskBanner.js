import {Banner} from '@components/feedback/Banner';
import {useKioskLayout} from './useKioskLayout';

/** A Banner with the kiosk's text size. */
export function KioskBanner(bannerProps) {
  const {isTablet} = useKioskLayout();
  return (
    <Banner variant={isTablet ? 'kioskLabel' : 'bodyStrong'} {...bannerProps} />
  );
}
