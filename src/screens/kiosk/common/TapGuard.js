import {useState} from 'react';
import {View} from 'react-native';
import {useTimeout} from '@hooks/useTimeout';
import {createStyleHook} from '@providers/ThemeProvider';

const GUARD_DURATION_MS = 400;

/**
 * Ignores taps briefly after changeKey changes, and after mounting if
 * isGuardedAtMount, since they were aimed at the previous buttons.
 */
export function TapGuard({changeKey, isGuardedAtMount, children}) {
  const styles = useStyles();
  const [acceptedKey, setAcceptedKey] = useState(
    isGuardedAtMount ? null : changeKey,
  );
  const isGuarding = changeKey !== acceptedKey;
  useTimeout(
    isGuarding ? GUARD_DURATION_MS : null,
    () => setAcceptedKey(changeKey),
    changeKey,
  );
  return (
    <View style={styles.container} pointerEvents={isGuarding ? 'none' : 'auto'}>
      {children}
    </View>
  );
}

const useStyles = createStyleHook(() => ({container: {flex: 1}}));
