import {useState} from 'react';
import {TextInput, View} from 'react-native';
import {MAX_FONT_SCALE} from '@components/display/AppText';
import {FONTS, SPACING} from '@constants/theme';
import {createStyleHook, useTheme} from '@providers/ThemeProvider';
import {Field} from './Field';
import {useControlStyles} from './useControlStyles';

export function TextField({
  label,
  hint,
  error,
  value,
  onChange,
  onBlur,
  leading,
  trailing,
  style,
  inputStyle,
  ...inputProps
}) {
  const styles = useStyles();
  const controlStyles = useControlStyles();
  const {colors, isDark} = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <View
        style={[
          controlStyles.control,
          isFocused && controlStyles.focused,
          error && controlStyles.invalid,
        ]}>
        {leading}
        <TextInput
          aria-label={label}
          value={String(value ?? '')}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          placeholderTextColor={colors.secondaryText}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          // iOS scrolls a multiline input above the keyboard only if it does not scroll itself.
          scrollEnabled={inputProps.multiline ? false : undefined}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            inputStyle,
          ]}
          {...inputProps}
        />
        {trailing}
      </View>
    </Field>
  );
}

const useStyles = createStyleHook(colors => ({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: SPACING.sm,
    paddingLeft: 0,
    paddingRight: SPACING.md,
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: colors.text,
    includeFontPadding: false,
  },
  multiline: {
    minHeight: 88,
    paddingVertical: SPACING.md,
    textAlignVertical: 'top',
  },
}));
