import {useId} from 'react';
import {View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {Icon} from '@components/display/Icon';
import {createStyleHook, useTheme} from '@providers/ThemeProvider';

export const SCROLL_EDGE_WIDTH = 48;

/**
 * Fades one side of a horizontal ScrollView, to show that it has more content.
 *
 * @param {{side: 'left' | 'right'}} props
 */
export function ScrollEdge({side}) {
  const styles = useStyles();
  const {background} = useTheme().colors;
  const gradientId = useId();
  return (
    <View aria-hidden style={[styles.edge, styles[side]]}>
      <Svg width="100%" height="100%" style={styles.gradient}>
        <Defs>
          <LinearGradient id={gradientId}>
            <Stop offset="0" stopColor={background} stopOpacity={0} />
            <Stop offset="0.6" stopColor={background} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      <Icon name="chevron-right" size={20} />
    </View>
  );
}

const useStyles = createStyleHook(() => ({
  edge: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: SCROLL_EDGE_WIDTH,
    alignItems: 'flex-end',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  left: {left: 0, transform: [{scaleX: -1}]},
  right: {right: 0},
  gradient: {position: 'absolute'},
}));
