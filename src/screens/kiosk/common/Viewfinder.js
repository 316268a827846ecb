import {useState} from 'react';
import {View} from 'react-native';
import {SPACING} from '@constants/theme';
import {createStyleHook} from '@providers/ThemeProvider';

const MAX_SIDE = 560;

/** The largest square that fits. children(style) renders the camera in it. */
export function Viewfinder({children}) {
  const styles = useStyles();
  const [side, setSide] = useState(0);
  return (
    <View
      style={styles.area}
      onLayout={({nativeEvent: {layout}}) =>
        setSide(Math.min(layout.width, layout.height, MAX_SIDE))
      }>
      <View style={[styles.frame, {width: side, height: side}]}>
        {children(styles.camera)}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  area: {
    flexGrow: 1,
    minHeight: 200,
    alignItems: 'center',
    justifyContent: 'center',
  },
  frame: {
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: SPACING.xxl,
    borderWidth: 4,
    borderColor: colors.primary,
    backgroundColor: colors.panel,
  },
  camera: {flex: 1},
}));
