import {Touchable} from '@components/buttons/Touchable';
import {Row} from '@components/layout/Row';
import {useFormatters} from '@hooks/useFormatters';
import {createStyleHook} from '@providers/ThemeProvider';
import {DayLabel} from './DayLabel';

export function DayTabs({week, onSelectDate}) {
  const styles = useStyles();
  const {formatLongDate} = useFormatters();
  return (
    <Row role="tablist" gap={0}>
      {week.dates.map(date => (
        <Touchable
          key={date}
          role="tab"
          aria-label={formatLongDate(date)}
          aria-selected={date === week.selectedDate}
          onPress={() => onSelectDate(date)}
          style={styles.tab}>
          <DayLabel
            date={date}
            isToday={date === week.today}
            isFilled={date === week.selectedDate}
          />
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createStyleHook(() => ({tab: {flex: 1}}));
