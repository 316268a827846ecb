import {View} from 'react-native';
import {AppText} from '@components/display/AppText';
import {RADII, SIZES, SPACING} from '@constants/theme';
import {createStyleHook} from '@providers/ThemeProvider';
import {useKioskLayout} from './useKioskLayout';

/** Shows what was typed on a Keypad. It never takes the focus from the reader's input. */
export function EntryDisplay({
  value,
  placeholder,
  leading,
  trailing,
  hasError,
  isInactive,
  valueStyle,
  ...textProps
}) {
  const styles = useStyles();
  const {isTablet} = useKioskLayout();
  return (
    <View
      style={[
        styles.display,
        isTablet && styles.tabletDisplay,
        isInactive && styles.inactive,
        hasError && styles.invalid,
      ]}>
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
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderRadius: RADII.card,
    borderWidth: 2,
    borderColor: colors.primaryText,
    backgroundColor: colors.surface,
  },
  tabletDisplay: {minHeight: SIZES.keypadKey, paddingLeft: SPACING.xl},
  inactive: {borderColor: colors.border},
  invalid: {borderColor: colors.danger},
  text: {flex: 1, paddingVertical: SPACING.xs},
}));
