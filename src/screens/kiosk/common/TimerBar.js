import {useEffect, useState} from 'react';
import {Animated, Easing} from 'react-native';
import {createStyleHook} from '@providers/ThemeProvider';

/** A bar that shrinks to nothing over durationMs. */
export function TimerBar({durationMs}) {
  const styles = useStyles();
  const [scaleX] = useState(() => new Animated.Value(1));

  useEffect(() => {
    const animation = Animated.timing(scaleX, {
      toValue: 0,
      duration: durationMs,
      easing: Easing.linear,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [scaleX, durationMs]);

  return <Animated.View style={[styles.bar, {transform: [{scaleX}]}]} />;
}

const useStyles = createStyleHook(colors => ({
  bar: {
    height: 8,
    opacity: 0.7,
    transformOrigin: 'left',
    backgroundColor: colors.onPrimary,
  },
}));
