import {View} from 'react-native';
import {AppText} from '@components/display/AppText';
import {createStyleHook} from '@providers/ThemeProvider';

/** A label above its value. */
export function Statistic({
  label,
  value,
  variant = 'title',
  color = 'text',
  labelColor = 'secondaryText',
}) {
  const styles = useStyles();
  return (
    <View accessible style={styles.statistic}>
      <AppText color={labelColor}>{label}</AppText>
      <AppText variant={variant} color={color}>
        {value}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(() => ({statistic: {flexShrink: 1}}));
