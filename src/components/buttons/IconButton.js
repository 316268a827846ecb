import {ActivityIndicator} from 'react-native';
import {Icon} from '@components/display/Icon';
import {RADII, SIZES} from '@constants/theme';
import {createStyleHook, useTheme} from '@providers/ThemeProvider';
import {Touchable} from './Touchable';

export function IconButton({
  icon,
  label,
  color = 'text',
  size = SIZES.touchTarget,
  isFilled,
  isLoading = false,
  disabled,
  ...touchableProps
}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const enabledColor = isFilled ? 'onPrimary' : color;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        isFilled && styles.filled,
        {width: size, height: size},
      ]}
      {...touchableProps}>
      {isLoading ? (
        <ActivityIndicator color={colors[enabledColor]} />
      ) : (
        <Icon
          name={icon}
          size={Math.round(size * 0.55)}
          color={disabled ? 'disabledText' : enabledColor}
        />
      )}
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
