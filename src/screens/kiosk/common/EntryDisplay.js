import {View} from 'react-native';
import {AppText} from '@components/display/AppText';
import {RADII, SIZES, SPACING} from '@constants/theme';
import {createStyleHook} from '@providers/ThemeProvider';

/** Shows what was typed on a Keypad. It never takes the focus from the reader's input. */
export function EntryDisplay({
  value,
  placeholder,
  leading,
  trailing,
  hasError,
  style,
  valueStyle,
  ...textProps
}) {
  const styles = useStyles();
  return (
    <View style={[styles.display, hasError && styles.invalid, style]}>
      {leading}
      <AppText
        variant="kioskBody"
        color={value ? 'text' : 'secondaryText'}
        accessibilityLiveRegion="polite"
        style={[styles.text, Boolean(value) && valueStyle]}
        {...textProps}>
        {value || placeholder}
      </AppText>
      {trailing}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  display: {
    minHeight: SIZES.keypadKey,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.xl,
    paddingRight: SPACING.xs,
    borderRadius: RADII.card,
    borderWidth: 2,
    borderColor: colors.primaryText,
    backgroundColor: colors.surface,
  },
  invalid: {borderColor: colors.danger},
  text: {flex: 1, paddingVertical: SPACING.sm},
}));
