import {View} from 'react-native';
import {RADII} from '@constants/theme';
import {createStyleHook, useTheme} from '@providers/ThemeProvider';

export function Circle({size, color, children}) {
  const styles = useStyles();
  const backgroundColor = useTheme().colors[color];
  return (
    <View
      aria-hidden
      style={[styles.circle, {width: size, height: size, backgroundColor}]}>
      {children}
    </View>
  );
}

const useStyles = createStyleHook(() => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
}));
