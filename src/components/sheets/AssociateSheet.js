import {AssociatePicker} from './AssociatePicker';
import {Sheet} from './Sheet';

export function AssociateSheet({title, onClose, ...pickerProps}) {
  return (
    <Sheet title={title} onClose={onClose} isTall>
      <AssociatePicker {...pickerProps} />
    </Sheet>
  );
}
