import {View} from 'react-native';
import {Button} from '@components/buttons/Button';
import {AppText} from '@components/display/AppText';
import {SPACING} from '@constants/theme';
import {createStyleHook} from '@providers/ThemeProvider';
import {useMissedPunchLayout} from './useMissedPunchLayout';

/** @param {{options: {value, label: string}[]}} props */
export function ChoiceRow({label, options, value, onChange}) {
  const styles = useStyles();
  const {isTablet, hasHeadings, hasSingleRowOptions} = useMissedPunchLayout();
  return (
    <View style={styles.field}>
      {hasHeadings && <AppText variant="heading">{label}</AppText>}
      <View
        role="radiogroup"
        aria-label={label}
        style={[styles.options, !hasSingleRowOptions && styles.wrapping]}>
        {options.map(option => (
          <Button
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            size={isTablet ? 'large' : 'small'}
            variant={option.value === value ? 'outline' : 'secondary'}
            label={option.label}
            icon={
              option.value === value && !hasSingleRowOptions
                ? 'check'
                : undefined
            }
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
  options: {flexDirection: 'row', gap: SPACING.sm},
  wrapping: {flexWrap: 'wrap'},
  option: {flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.sm},
  selected: {backgroundColor: colors.infoTint},
}));
