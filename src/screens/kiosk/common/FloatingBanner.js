import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Banner} from '@components/feedback/Banner';
import {SPACING} from '@constants/theme';
import {createStyleHook, useTheme} from '@providers/ThemeProvider';

/** A large banner above the screen, which touches pass through. */
export function FloatingBanner({tone, ...bannerProps}) {
  const styles = useStyles();
  const borderColor = useTheme().colors[tone];
  const top = useSafeAreaInsets().top + SPACING.lg;
  return (
    <View style={[styles.container, {top}]}>
      <Banner
        tone={tone}
        variant="kioskLabel"
        style={[styles.banner, {borderColor}]}
        {...bannerProps}
      />
    </View>
  );
}

const useStyles = createStyleHook(() => ({
  container: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  banner: {
    flexShrink: 1,
    maxWidth: 760,
    minHeight: 72,
    paddingHorizontal: SPACING.xl,
    borderWidth: 2,
    boxShadow: '0 8px 32px rgba(4, 11, 17, 0.3)',
  },
}));
