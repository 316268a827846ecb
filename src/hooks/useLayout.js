import {useWindowDimensions} from 'react-native';
import {SIZES, SPACING} from '@constants/theme';

export function useLayout() {
  const {width, height, fontScale} = useWindowDimensions();
  const isWide = width >= SIZES.wideBreakpoint;
  return {
    width,
    height,
    fontScale,
    isWide,
    isShort: height < SIZES.shortBreakpoint,
    isLandscape: width > height,
    gutter: isWide ? SPACING.xxl : SPACING.lg,
  };
}
