import {Text} from 'react-native';
import {TYPOGRAPHY} from '@constants/theme';
import {createStyleHook, useTheme} from '@providers/ThemeProvider';

export const MAX_FONT_SCALE = 1.5;

/** `variant` is a key of TYPOGRAPHY, and `color` a key of the theme's colors. */
export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...textProps
}) {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles.text,
        styles[variant],
        isCentered && styles.centered,
        {color: colors[color]},
        style,
      ]}
      {...textProps}
    />
  );
}

const useStyles = createStyleHook(() => ({
  ...TYPOGRAPHY,
  text: {includeFontPadding: false},
  centered: {textAlign: 'center'},
}));
