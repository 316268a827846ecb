import {View} from 'react-native';
import {Touchable} from '@components/buttons/Touchable';
import {AppText} from '@components/display/AppText';
import {Icon} from '@components/display/Icon';
import {FONTS, RADII, SIZES, SPACING} from '@constants/theme';
import {createStyleHook} from '@providers/ThemeProvider';
import {useKioskLayout} from './useKioskLayout';

export const DIGIT_ROWS = ['123', '456', '789'].map(row => [...row]);

const MAX_KEY_HEIGHT = 92;
const MAX_PHONE_FONT_SIZE = 26;

/**
 * The kiosk draws its own keys, since an attached reader hides the system
 * keyboard. A key is a character, which goes to onCharacter, or
 * {label, icon, onPress, isPrimary, widthFactor}. On a phone, keys shrink to
 * SIZES.touchTarget before the screen scrolls.
 */
export function Keypad({
  rows,
  onCharacter,
  gap = SPACING.sm,
  minKeyHeight = SIZES.keypadKey,
  maxKeyHeight = MAX_KEY_HEIGHT,
  fontSize = 32,
  isOutlined,
}) {
  const styles = useStyles();
  const {isTablet} = useKioskLayout();
  const minHeight = isTablet ? minKeyHeight : SIZES.touchTarget;
  const keyFontSize = isTablet
    ? fontSize
    : Math.min(fontSize, MAX_PHONE_FONT_SIZE);

  function renderKey(key, index) {
    const isCharacter = typeof key === 'string';
    const {
      label,
      icon,
      onPress,
      isPrimary,
      widthFactor = 1,
    } = isCharacter ? {label: key, onPress: () => onCharacter(key)} : key;
    const color = isPrimary ? 'onPrimary' : 'text';
    return (
      <Touchable
        key={index}
        aria-label={label}
        onPress={onPress}
        style={[
          styles.key,
          isOutlined && styles.outlined,
          isPrimary && styles.primary,
          {flex: widthFactor},
        ]}>
        {icon ? (
          <Icon name={icon} size={keyFontSize} color={color} />
        ) : (
          <AppText
            variant="kioskLabel"
            color={color}
            maxFontSizeMultiplier={1.2}
            style={
              isCharacter && [
                styles.character,
                {fontSize: keyFontSize, lineHeight: keyFontSize * 1.5},
              ]
            }>
            {label}
          </AppText>
        )}
      </Touchable>
    );
  }

  const maxHeight = rows.length * (maxKeyHeight + gap) - gap;
  return (
    <View style={[styles.keypad, {gap, maxHeight}]}>
      {rows.map((keys, index) => (
        <View key={index} style={[styles.row, {gap, minHeight}]}>
          {keys.map(renderKey)}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  keypad: {flexGrow: 1},
  row: {flexGrow: 1, flexDirection: 'row'},
  key: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    backgroundColor: colors.mutedSurface,
  },
  outlined: {
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  primary: {borderColor: colors.primary, backgroundColor: colors.primary},
  character: {fontFamily: FONTS.medium},
}));
