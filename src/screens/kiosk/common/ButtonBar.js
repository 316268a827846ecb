import {Children} from 'react';
import {View} from 'react-native';
import {createStyleHook} from '@providers/ThemeProvider';
import {useKioskLayout} from './useKioskLayout';

/** Equal-width buttons: a row on a tablet, and a stack on a phone unless `isAlwaysRow`. */
export function ButtonBar({isAlwaysRow, children}) {
  const styles = useStyles();
  const {isTablet, gap} = useKioskLayout();
  const isRow = isTablet || isAlwaysRow;
  return (
    <View style={[isRow && styles.row, {gap}]}>
      {Children.toArray(children).map(child => (
        <View key={child.key} style={isRow && styles.cell}>
          {child}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(() => ({
  row: {flexDirection: 'row'},
  cell: {flex: 1},
}));
