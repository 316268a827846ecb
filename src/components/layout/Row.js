import {View} from 'react-native';
import {SPACING} from '@constants/theme';
import {createStyleHook} from '@providers/ThemeProvider';

/** Lays children out horizontally, centered on the cross axis. */
export function Row({gap = SPACING.md, isWrapping, style, ...viewProps}) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.row,
        isWrapping && styles.wrapping,
        {columnGap: gap, rowGap: Math.min(gap, SPACING.md)},
        style,
      ]}
      {...viewProps}
    />
  );
}

const useStyles = createStyleHook(() => ({
  row: {flexDirection: 'row', alignItems: 'center'},
  wrapping: {flexWrap: 'wrap'},
}));
