import {FONTS, RADII, SPACING} from '@constants/theme';

const INPUT_STYLE = {
  margin: SPACING.xl,
  padding: SPACING.lg,
  border: '1px solid GrayText',
  borderRadius: RADII.control,
  fontFamily: FONTS.medium,
  fontSize: 24,
};

/** @param {import('@providers/adapters').DatePickerProps} props */
export function BrowserDatePicker({mode, value, onChange, label, isDark}) {
  const colorScheme = isDark ? 'dark' : 'light';
  return (
    <input
      type={mode}
      aria-label={label}
      defaultValue={value}
      onChange={({target}) => target.value && onChange(target.value)}
      style={{...INPUT_STYLE, colorScheme}}
    />
  );
}
