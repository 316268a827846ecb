import {View} from 'react-native';
import {SIZES, SPACING} from '@constants/theme';
import {useLayout} from '@hooks/useLayout';

/** Returns the style of a centered content column with the screen's gutters. */
export function useColumnStyle(maxWidth = SIZES.content, customGutter) {
  const layout = useLayout();
  const gutter = customGutter ?? layout.gutter;
  return {
    width: '100%',
    maxWidth: maxWidth + 2 * gutter,
    alignSelf: 'center',
    paddingHorizontal: gutter,
  };
}

export function Column({maxWidth, gap = SPACING.md, style, children}) {
  return (
    <View style={[useColumnStyle(maxWidth), {gap}, style]}>{children}</View>
  );
}
