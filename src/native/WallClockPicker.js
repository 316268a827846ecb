import moment from 'moment';
import DatePicker from 'react-native-date-picker';

const FORMATS_BY_MODE = {date: 'YYYY-MM-DD', time: 'HH:mm'};

/**
 * Runs the picker in UTC, where every wall-clock time exists exactly once.
 *
 * @param {import('@providers/adapters').DatePickerProps} props
 */
export function WallClockPicker({
  mode,
  value,
  onChange,
  label,
  language,
  isDark,
}) {
  const format = FORMATS_BY_MODE[mode];
  return (
    <DatePicker
      mode={mode}
      date={moment.utc(value, format).toDate()}
      timeZoneOffsetInMinutes={0}
      onDateChange={date => onChange(moment.utc(date).format(format))}
      locale={language}
      is24hourSource="locale"
      theme={isDark ? 'dark' : 'light'}
      accessibilityLabel={label}
    />
  );
}
