import {Switch, View} from 'react-native';
import {AppText} from '@components/display/AppText';
import {SIZES, SPACING} from '@constants/theme';
import {createStyleHook, useTheme} from '@providers/ThemeProvider';

export function SwitchField({label, hint, error, value, onChange, disabled}) {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText variant="bodyStrong">{label}</AppText>
        {Boolean(error || hint) && (
          <AppText variant="caption" color={error ? 'danger' : 'secondaryText'}>
            {error || hint}
          </AppText>
        )}
      </View>
      <Switch
        // The native Switch ignores aria-label.
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        trackColor={{false: colors.controlBorder, true: colors.primary}}
        thumbColor={colors.onPrimary}
      />
    </View>
  );
}

const useStyles = createStyleHook(() => ({
  row: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
  },
  text: {flex: 1},
}));
