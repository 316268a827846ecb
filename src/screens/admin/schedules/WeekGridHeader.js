import {View} from 'react-native';
import {Row} from '@components/layout/Row';
import {SPACING} from '@constants/theme';
import {useFormatters} from '@hooks/useFormatters';
import {createStyleHook} from '@providers/ThemeProvider';
import {DayLabel} from './DayLabel';
import {useNameColumnWidth} from './useNameColumnWidth';

export function WeekGridHeader({week}) {
  const styles = useStyles();
  const {formatLongDate} = useFormatters();
  const paddingLeft = useNameColumnWidth();
  return (
    <Row gap={0} style={[styles.header, {paddingLeft}]}>
      {week.dates.map(date => (
        <View
          key={date}
          accessible
          aria-label={formatLongDate(date)}
          style={styles.day}>
          <DayLabel
            date={date}
            isToday={date === week.today}
            isFilled={date === week.today}
          />
        </View>
      ))}
    </Row>
  );
}

const useStyles = createStyleHook(() => ({
  header: {marginTop: SPACING.xs, marginHorizontal: SPACING.xs},
  day: {flex: 1},
}));
