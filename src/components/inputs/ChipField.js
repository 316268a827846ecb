import {View} from 'react-native';
import {SPACING} from '@constants/theme';
import {createStyleHook} from '@providers/ThemeProvider';
import {Chip} from './Chip';
import {Field} from './Field';

function toggleValue(values, value) {
  return values.includes(value)
    ? values.filter(other => other !== value)
    : [...values, value];
}

/** Selects one option, or several if `value` is an array. */
export function ChipField({options, value, onChange, ...fieldProps}) {
  const styles = useStyles();
  const isMultiple = Array.isArray(value);
  const selectedValues = isMultiple ? value : [value];
  return (
    <Field {...fieldProps}>
      <View style={styles.chips}>
        {options.map(option => (
          <Chip
            key={option.value}
            label={option.label}
            role={isMultiple ? 'checkbox' : 'radio'}
            aria-checked={selectedValues.includes(option.value)}
            isSelected={selectedValues.includes(option.value)}
            onPress={() =>
              onChange(
                isMultiple ? toggleValue(value, option.value) : option.value,
              )
            }
          />
        ))}
      </View>
    </Field>
  );
}

const useStyles = createStyleHook(() => ({
  chips: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
}));
