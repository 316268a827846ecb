import {View} from 'react-native';
import {RADII, SPACING} from '@constants/theme';
import {createStyleHook} from '@providers/ThemeProvider';
import {AppText} from './AppText';
import {Icon} from './Icon';

export function Logo({color = 'text'}) {
  const styles = useStyles();
  return (
    <View style={styles.logo}>
      <View style={styles.mark}>
        <Icon name="clock-check-outline" size={24} color="onPrimary" />
      </View>
      <AppText variant="button" color={color} style={styles.name}>
        {'Workforce\nTimecard'}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  logo: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  mark: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    backgroundColor: colors.primary,
  },
  name: {lineHeight: 20},
}));
