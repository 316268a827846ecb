import {View} from 'react-native';
import {Button} from '@components/buttons/Button';
import {AppText} from '@components/display/AppText';
import {SPACING} from '@constants/theme';
import {createStyleHook} from '@providers/ThemeProvider';
import {useKioskLayout} from '../common/useKioskLayout';

/** @param {{options: {value, label: string}[]}} props */
export function ChoiceRow({label, options, value, onChange}) {
  const styles = useStyles();
  const {isTablet} = useKioskLayout();
  return (
    <View style={styles.field}>
      <AppText variant="heading">{label}</AppText>
      <View role="radiogroup" style={styles.options}>
        {options.map(option => (
          <Button
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            size={isTablet ? 'large' : 'small'}
            variant={option.value === value ? 'outline' : 'secondary'}
            label={option.label}
            icon={option.value === value ? 'check' : undefined}
            onPress={() => onChange(option.value)}
            style={[styles.option, option.value === value && styles.selected]}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  field: {gap: SPACING.sm},
  options: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  option: {flexGrow: 1, paddingHorizontal: SPACING.sm},
  selected: {backgroundColor: colors.infoTint},
}));
