import {Pressable} from 'react-native';
import {createStyleHook} from '@providers/ThemeProvider';

/** A Pressable with the app's pressed state. */
export function Touchable({role = 'button', style, ...pressableProps}) {
  const styles = useStyles();
  return (
    <Pressable
      role={role}
      style={({pressed}) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const useStyles = createStyleHook(() => ({pressed: {opacity: 0.65}}));
