import {ActivityIndicator} from 'react-native';
import {AppText} from '@components/display/AppText';
import {Icon} from '@components/display/Icon';
import {RADII, SIZES, SPACING} from '@constants/theme';
import {createStyleHook, useTheme} from '@providers/ThemeProvider';
import {Touchable} from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'text',
  outline: 'primaryText',
  text: 'primaryText',
  danger: 'onPrimary',
  dangerOutline: 'danger',
};
const LABEL_VARIANTS = {
  small: 'bodyStrong',
  medium: 'button',
  large: 'kioskLabel',
};

/**
 * @param {object} props
 * @param {keyof typeof LABEL_COLORS} [props.variant]
 * @param {'small' | 'medium' | 'large'} [props.size] The kiosk uses large.
 */
export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'medium',
  isLoading = false,
  disabled = false,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const color = disabled ? 'disabledText' : LABEL_COLORS[variant];
  const iconColor = color === 'text' ? 'primaryText' : color;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        styles[size],
        styles[variant],
        disabled && variant !== 'text' && styles.disabled,
        style,
      ]}
      {...touchableProps}>
      {isLoading && <ActivityIndicator color={colors[color]} />}
      {icon && !isLoading && (
        <Icon name={icon} color={iconColor} size={size === 'large' ? 26 : 20} />
      )}
      <AppText
        variant={LABEL_VARIANTS[size]}
        color={color}
        isCentered
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  label: {flexShrink: 1},
  small: {minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.lg},
  medium: {minHeight: SIZES.control, paddingHorizontal: SPACING.xl},
  large: {
    minHeight: SIZES.kioskTarget,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.card,
  },
  primary: {backgroundColor: colors.primary},
  secondary: {backgroundColor: colors.surface, borderColor: colors.border},
  outline: {borderColor: colors.primaryText, borderWidth: 2},
  text: {paddingHorizontal: SPACING.sm},
  danger: {backgroundColor: colors.dangerFill},
  dangerOutline: {backgroundColor: colors.surface, borderColor: colors.border},
  disabled: {backgroundColor: colors.mutedSurface, borderColor: colors.border},
}));
