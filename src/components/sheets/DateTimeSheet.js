import {DateTimePicker} from './DateTimePicker';
import {Sheet} from './Sheet';

export function DateTimeSheet({title, onClose, ...pickerProps}) {
  return (
    <Sheet title={title} onClose={onClose}>
      <DateTimePicker label={title} {...pickerProps} />
    </Sheet>
  );
}
