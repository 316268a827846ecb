import {View} from 'react-native';
import {RADII, SPACING} from '@constants/theme';
import {createStyleHook, useTheme} from '@providers/ThemeProvider';
import {AppText} from './AppText';
import {Circle} from './Circle';

export function Pill({label, tone = 'neutral', hasDot, variant = 'label'}) {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <View style={[styles.pill, {backgroundColor: colors[`${tone}Tint`]}]}>
      {hasDot && <Circle size={8} color={tone} />}
      <AppText variant={variant} color={tone} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(() => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.round,
  },
}));
