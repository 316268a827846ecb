import {useTranslation} from 'react-i18next';
import {Button} from '@components/buttons/Button';
import {PeriodSwitcher} from '@components/inputs/PeriodSwitcher';
import {Row} from '@components/layout/Row';
import {SPACING} from '@constants/theme';
import {createStyleHook} from '@providers/ThemeProvider';
import {addDays} from '@utils/formatters';

/** onSelectDate receives undefined for today, so that the selection follows the clock. */
export function WeekSwitcher({week, onSelectDate, style}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Row gap={SPACING.sm} style={[styles.row, style]}>
      <PeriodSwitcher
        label={week.label}
        previousLabel={t('schedules.previousWeek')}
        nextLabel={t('schedules.nextWeek')}
        onPrevious={() => onSelectDate(addDays(week.selectedDate, -7))}
        onNext={() => onSelectDate(addDays(week.selectedDate, 7))}
        style={styles.switcher}
      />
      <Button
        variant="secondary"
        size="small"
        label={t('schedules.today')}
        onPress={() => onSelectDate(undefined)}
      />
    </Row>
  );
}

const useStyles = createStyleHook(() => ({
  row: {alignSelf: 'stretch', alignItems: 'stretch'},
  switcher: {flex: 1},
}));
