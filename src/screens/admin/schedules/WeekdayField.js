import {ChipField} from '@components/inputs/ChipField';
import {useFormatters} from '@hooks/useFormatters';
import {getWeekday} from './calendar';
import {useWeek} from './useWeek';

/** The value is a list of weekdays. The chips follow the workweek's order. */
export function WeekdayField(fieldProps) {
  const {formatWeekday} = useFormatters();
  const options = useWeek().dates.map(date => ({
    value: getWeekday(date),
    label: formatWeekday(date),
  }));
  return <ChipField options={options} {...fieldProps} />;
}
