import {IconButton} from '@components/buttons/IconButton';
import {AppText} from '@components/display/AppText';
import {Row} from '@components/layout/Row';
import {RADII} from '@constants/theme';
import {createStyleHook} from '@providers/ThemeProvider';

/** A period's label between buttons that select the previous and the next one. */
export function PeriodSwitcher({
  label,
  onPrevious,
  onNext,
  previousLabel,
  nextLabel,
  style,
}) {
  const styles = useStyles();
  return (
    <Row gap={0} style={[styles.switcher, style]}>
      <IconButton
        icon="chevron-left"
        label={previousLabel}
        onPress={onPrevious}
      />
      <AppText
        variant="bodyStrong"
        accessibilityLiveRegion="polite"
        isCentered
        style={styles.label}>
        {label}
      </AppText>
      <IconButton icon="chevron-right" label={nextLabel} onPress={onNext} />
    </Row>
  );
}

const useStyles = createStyleHook(colors => ({
  switcher: {
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  label: {flex: 1},
}));
