import {View} from 'react-native';
import {SPACING} from '@constants/theme';
import {createStyleHook} from '@providers/ThemeProvider';

/** Shows two stacks of cards side by side, or else `left` above `right`. */
export function TwoColumns({isSideBySide, left, right, style}) {
  const styles = useStyles();
  const columnStyle = [styles.stack, isSideBySide && styles.column];
  return (
    <View style={[styles.stack, isSideBySide && styles.row, style]}>
      <View style={columnStyle}>{left}</View>
      <View style={columnStyle}>{right}</View>
    </View>
  );
}

const useStyles = createStyleHook(() => ({
  stack: {gap: SPACING.lg},
  row: {flexDirection: 'row'},
  column: {flex: 1},
}));
