import {useLayout} from '@hooks/useLayout';
import {useKioskLayout} from '../common/useKioskLayout';

// The safe heights that a phone needs for each layout not to scroll.
const MIN_REGULAR_HEIGHT = 830;
const MIN_HEADINGS_HEIGHT = 700;
// In a narrower row, three options would break inside their words.
const MIN_SINGLE_ROW_WIDTH = 360;

/** Extends useKioskLayout with the steps by which Missed punch shrinks to fit a phone. */
export function useMissedPunchLayout() {
  const {width, fontScale} = useLayout();
  const layout = useKioskLayout();
  const {isTablet, hasTwoPanes, safeHeight} = layout;
  const isCompact = !isTablet && safeHeight < MIN_REGULAR_HEIGHT;
  return {
    ...layout,
    isCompact,
    hasHeadings: isTablet || safeHeight >= MIN_HEADINGS_HEIGHT,
    hasSingleRowOptions:
      isCompact && !hasTwoPanes && width / fontScale >= MIN_SINGLE_ROW_WIDTH,
  };
}
