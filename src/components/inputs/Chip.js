import {Touchable} from '@components/buttons/Touchable';
import {AppText} from '@components/display/AppText';
import {Icon} from '@components/display/Icon';
import {RADII, SIZES, SPACING} from '@constants/theme';
import {createStyleHook} from '@providers/ThemeProvider';

export function Chip({label, isSelected, trailingIcon, ...touchableProps}) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      style={[styles.chip, isSelected && styles.selected]}
      {...touchableProps}>
      <AppText variant="bodyStrong" color={color} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  chip: {
    minHeight: SIZES.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.mutedSurface,
  },
  selected: {borderColor: colors.primary, backgroundColor: colors.primary},
  label: {flexShrink: 1},
}));
