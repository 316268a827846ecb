import {View} from 'react-native';
import {RADII} from '@constants/theme';
import {createStyleHook, useTheme} from '@providers/ThemeProvider';

export function ProgressBar({percent, label, color = 'primaryText'}) {
  const styles = useStyles();
  const backgroundColor = useTheme().colors[color];
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.track}>
      <View style={[styles.fill, {width: `${percent}%`, backgroundColor}]} />
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  track: {height: 8, borderRadius: RADII.round, backgroundColor: colors.border},
  fill: {height: '100%', borderRadius: RADII.round},
}));
