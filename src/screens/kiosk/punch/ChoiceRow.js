import {View} from 'react-native';
import {Button} from '@components/buttons/Button';
import {AppText} from '@components/display/AppText';
import {SPACING} from '@constants/theme';
import {createStyleHook} from '@providers/ThemeProvider';

/** @param {{options: {value, label: string}[]}} props */
export function ChoiceRow({label, options, value, onChange}) {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <AppText variant="heading">{label}</AppText>
      <View role="radiogroup" style={styles.options}>
        {options.map(option => (
          <Button
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            size="large"
            variant={option.value === value ? 'primary' : 'secondary'}
            label={option.label}
            onPress={() => onChange(option.value)}
            style={styles.option}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(() => ({
  field: {gap: SPACING.sm},
  options: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md},
  option: {flexGrow: 1},
}));
