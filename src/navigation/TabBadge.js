import {View} from 'react-native';
import {AppText} from '@components/display/AppText';
import {RADII} from '@constants/theme';
import {createStyleHook} from '@providers/ThemeProvider';

const MAX_COUNT = 99;

export function TabBadge({count, style}) {
  const styles = useStyles();
  if (!count) {
    return null;
  }
  return (
    <View style={[styles.badge, style]}>
      <AppText variant="label" color="danger" allowFontScaling={false}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  badge: {
    minWidth: 22,
    alignItems: 'center',
    paddingHorizontal: 6,
    borderRadius: RADII.round,
    backgroundColor: colors.dangerTint,
  },
}));
