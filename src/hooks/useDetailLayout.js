import {SIZES} from '@constants/theme';
import {useLayout} from './useLayout';

/** A detail screen has two columns in a wide landscape window, and otherwise one. */
export function useDetailLayout() {
  const {isWide, isLandscape} = useLayout();
  const hasColumns = isWide && isLandscape;
  return {hasColumns, maxWidth: hasColumns ? SIZES.content : SIZES.form};
}
