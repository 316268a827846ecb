import {useState} from 'react';
import {View} from 'react-native';
import {AppText} from '@components/display/AppText';
import {SPACING} from '@constants/theme';
import {useLayout} from '@hooks/useLayout';
import {createStyleHook} from '@providers/ThemeProvider';
import {useKioskLayout} from './useKioskLayout';

const MAX_SIDE = 560;

/** The largest square that fits, above an instruction. children(style) renders the camera in it. */
export function Viewfinder({instruction, children}) {
  const styles = useStyles();
  const {width} = useLayout();
  const {isTablet, gap} = useKioskLayout();
  const [side, setSide] = useState(0);
  return (
    <View style={[styles.container, {gap}]}>
      <View
        style={[styles.area, {maxHeight: Math.min(width, MAX_SIDE)}]}
        onLayout={({nativeEvent: {layout}}) =>
          setSide(Math.min(layout.width, layout.height))
        }>
        <View style={[styles.frame, {width: side, height: side}]}>
          {children(styles.camera)}
        </View>
      </View>
      <AppText variant={isTablet ? 'largeTitle' : 'title'} isCentered>
        {instruction}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  container: {flexGrow: 1, justifyContent: 'center'},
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
