import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SIZES, SPACING} from '@constants/theme';
import {createStyleHook, useTheme} from '@providers/ThemeProvider';
import {Banner} from './Banner';

// Clears the tab bar and a screen's footer button.
const BOTTOM_OFFSET = 88;

/** A banner over the screen, which touches pass through. On the kiosk it is large and at the top. */
export function FloatingBanner({tone, isKiosk, ...bannerProps}) {
  const styles = useStyles();
  const borderColor = useTheme().colors[tone];
  const insets = useSafeAreaInsets();
  const position = isKiosk
    ? {top: insets.top + SPACING.lg}
    : {bottom: insets.bottom + BOTTOM_OFFSET};
  return (
    <View style={[styles.container, position]}>
      <Banner
        tone={tone}
        variant={isKiosk ? 'kioskLabel' : 'bodyStrong'}
        style={[styles.banner, isKiosk && styles.kioskBanner, {borderColor}]}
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
    maxWidth: SIZES.form,
    borderWidth: 1,
    boxShadow: '0 6px 24px rgba(4, 11, 17, 0.25)',
  },
  kioskBanner: {
    maxWidth: 760,
    minHeight: 72,
    paddingHorizontal: SPACING.xl,
    borderWidth: 2,
  },
}));
