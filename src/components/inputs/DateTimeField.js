import {DateTimeSheet} from '@components/sheets/DateTimeSheet';
import {useFormatters} from '@hooks/useFormatters';
import {PickerField} from './PickerField';

/**
 * The value is YYYY-MM-DD for mode 'date' and HH:mm for mode 'time', in the
 * organization's time zone, or null.
 */
export function DateTimeField({mode, value, onChange, ...fieldProps}) {
  const formatters = useFormatters();
  const [formatValue, getLocalValue, icon] =
    mode === 'date'
      ? [formatters.formatDate, formatters.getLocalDate, 'calendar-outline']
      : [formatters.formatLocalTime, formatters.getLocalTime, 'clock-outline'];
  return (
    <PickerField
      icon={icon}
      text={value ? formatValue(value) : null}
      renderSheet={closeSheet => (
        <DateTimeSheet
          title={fieldProps.label}
          mode={mode}
          initialValue={value || getLocalValue(Date.now())}
          onClose={closeSheet}
          onSelect={selectedValue => {
            closeSheet();
            onChange(selectedValue);
          }}
        />
      )}
      {...fieldProps}
    />
  );
}
