import {Touchable} from '@components/buttons/Touchable';
import {AppText} from '@components/display/AppText';
import {Field} from '@components/inputs/Field';
import {Row} from '@components/layout/Row';
import {RADII, SIZES, SPACING} from '@constants/theme';
import {useFormatters} from '@hooks/useFormatters';
import {createStyleHook} from '@providers/ThemeProvider';
import {getWeekday} from './calendar';
import {useWeek} from './useWeek';

/** The value is a list of weekdays. The chips follow the workweek's order. */
export function WeekdayField({value, onChange, ...fieldProps}) {
  const styles = useStyles();
  const {formatWeekday} = useFormatters();
  const {dates} = useWeek();

  function renderChip(date) {
    const weekday = getWeekday(date);
    const isSelected = value.includes(weekday);
    const otherWeekdays = value.filter(other => other !== weekday);
    return (
      <Touchable
        key={weekday}
        role="checkbox"
        aria-label={formatWeekday(date)}
        aria-checked={isSelected}
        onPress={() =>
          onChange(isSelected ? otherWeekdays : [...value, weekday])
        }
        style={[styles.chip, isSelected && styles.selected]}>
        <AppText variant="label" color={isSelected ? 'onPrimary' : 'text'}>
          {formatWeekday(date).slice(0, 2)}
        </AppText>
      </Touchable>
    );
  }

  return (
    <Field {...fieldProps}>
      <Row gap={2} style={styles.chips}>
        {dates.map(renderChip)}
      </Row>
    </Field>
  );
}

const useStyles = createStyleHook(colors => ({
  chips: {
    maxWidth: 7 * (SIZES.touchTarget + SPACING.md),
    justifyContent: 'space-between',
  },
  chip: {
    flex: 1,
    maxWidth: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    backgroundColor: colors.mutedSurface,
  },
  selected: {backgroundColor: colors.primary},
}));
