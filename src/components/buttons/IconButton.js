import {Icon} from '@components/display/Icon';
import {RADII, SIZES} from '@constants/theme';
import {createStyleHook} from '@providers/ThemeProvider';
import {Touchable} from './Touchable';

export function IconButton({
  icon,
  label,
  color = 'text',
  size = SIZES.touchTarget,
  isFilled,
  disabled,
  ...touchableProps
}) {
  const styles = useStyles();
  const enabledColor = isFilled ? 'onPrimary' : color;
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      style={[
        styles.button,
        isFilled && styles.filled,
        {width: size, height: size},
      ]}
      {...touchableProps}>
      <Icon
        name={icon}
        size={Math.round(size * 0.55)}
        color={disabled ? 'disabledText' : enabledColor}
      />
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
  filled: {backgroundColor: colors.primary},
}));
