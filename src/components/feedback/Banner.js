import {View} from 'react-native';
import {AppText} from '@components/display/AppText';
import {Icon} from '@components/display/Icon';
import {RADII, SPACING} from '@constants/theme';
import {createStyleHook, useTheme} from '@providers/ThemeProvider';

const TONE_ICONS = {
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
  info: 'information-outline',
};

export function Banner({
  message,
  tone = 'info',
  icon = TONE_ICONS[tone],
  variant = 'body',
  action,
  style,
}) {
  const styles = useStyles();
  const backgroundColor = useTheme().colors[`${tone}Tint`];
  return (
    <View
      role="alert"
      style={[
        styles.banner,
        action && styles.withAction,
        {backgroundColor},
        style,
      ]}>
      <Icon name={icon} color={tone} />
      <AppText variant={variant} color={tone} style={styles.message}>
        {message}
      </AppText>
      {action}
    </View>
  );
}

const useStyles = createStyleHook(() => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.control,
  },
  withAction: {paddingRight: SPACING.sm},
  message: {flexGrow: 1, flexShrink: 1, paddingVertical: SPACING.md},
}));
