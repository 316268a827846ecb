import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SIZES, SPACING} from '@constants/theme';
import {useLayout} from '@hooks/useLayout';

const MIN_TABLET_SIDE = 600;
const MIN_SPACIOUS_SIDE = 760;

/** Returns a kiosk screen's layout: its form factor, sizes, and padding with safe areas. */
export function useKioskLayout() {
  const insets = useSafeAreaInsets();
  const {width, height, isLandscape, isShort} = useLayout();
  const isTablet = Math.min(width, height) >= MIN_TABLET_SIDE;
  const isSpacious = Math.min(width, height) >= MIN_SPACIOUS_SIDE;
  const gutter = isSpacious ? 40 : SPACING.lg;
  return {
    isTablet,
    isSpacious,
    isShort,
    safeHeight: height - insets.top - insets.bottom,
    hasTwoPanes: isLandscape,
    gap: isSpacious ? 20 : SPACING.md,
    gutter,
    targetSize: isTablet ? SIZES.kioskTarget : SIZES.control,
    padding: {
      paddingTop: insets.top + gutter,
      paddingBottom: insets.bottom + gutter,
      paddingLeft: insets.left + gutter,
      paddingRight: insets.right + gutter,
    },
  };
}
