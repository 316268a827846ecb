import {useEffect} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SIZES, SPACING} from '@constants/theme';
import {createStyleHook, useTheme} from '@providers/ThemeProvider';
import {Banner} from './Banner';

// Clears the tab bar and a screen's footer button.
const BOTTOM_OFFSET = 88;

export function Toast({message, tone}) {
  const styles = useStyles();
  const borderColor = useTheme().colors[tone];
  const bottom = useSafeAreaInsets().bottom + BOTTOM_OFFSET;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View style={[styles.container, {bottom}]}>
      <Banner
        message={message}
        tone={tone}
        variant="bodyStrong"
        style={[styles.banner, {borderColor}]}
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
    boxShadow: '0 6px 24px rgba(4, 11, 17, 0.2)',
  },
}));
