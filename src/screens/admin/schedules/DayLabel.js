import {View} from 'react-native';
import {AppText} from '@components/display/AppText';
import {Circle} from '@components/display/Circle';
import {useFormatters} from '@hooks/useFormatters';
import {createStyleHook} from '@providers/ThemeProvider';

/** A date's weekday above its day of the month. */
export function DayLabel({date, isToday, isFilled}) {
  const styles = useStyles();
  const {formatWeekday} = useFormatters();
  const [circleColor, numberColor] = isToday
    ? ['infoTint', 'info']
    : ['background', 'text'];
  return (
    <View style={styles.label}>
      <AppText
        variant="label"
        color={isToday ? 'primaryText' : 'secondaryText'}
        numberOfLines={1}>
        {formatWeekday(date)}
      </AppText>
      <Circle size={34} color={isFilled ? 'primary' : circleColor}>
        <AppText variant="button" color={isFilled ? 'onPrimary' : numberColor}>
          {Number(date.slice(-2))}
        </AppText>
      </Circle>
    </View>
  );
}

const useStyles = createStyleHook(() => ({label: {alignItems: 'center'}}));
