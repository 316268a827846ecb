import {AssociateSheet} from '@components/sheets/AssociateSheet';
import {PickerField} from './PickerField';

/** The value is an associate with at least {id, displayName}, or null. */
export function AssociateField({value, onChange, filter, ...fieldProps}) {
  return (
    <PickerField
      text={value?.displayName}
      renderSheet={closeSheet => (
        <AssociateSheet
          title={fieldProps.label}
          value={value}
          filter={filter}
          onClose={closeSheet}
          onSelect={associate => {
            closeSheet();
            onChange(associate);
          }}
        />
      )}
      {...fieldProps}
    />
  );
}
