import {OptionSheet} from '@components/sheets/OptionSheet';
import {PickerField} from './PickerField';

/** @param {{options: {value, label: string, description?: string}[]}} props */
export function SelectField({options, value, onChange, ...fieldProps}) {
  return (
    <PickerField
      text={options.find(option => option.value === value)?.label}
      renderSheet={closeSheet => (
        <OptionSheet
          title={fieldProps.label}
          options={options}
          value={value}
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
