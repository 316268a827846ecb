import {useLayout} from '@hooks/useLayout';

const NAME_COLUMN_WIDTH = 180;
const MIN_WINDOW_WIDTH = 1080;

/** Returns 0 if the window is so narrow that each name goes above its shifts. */
export function useNameColumnWidth() {
  return useLayout().width >= MIN_WINDOW_WIDTH ? NAME_COLUMN_WIDTH : 0;
}
