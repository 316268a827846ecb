import {AppText} from '@components/display/AppText';
import {Row} from '@components/layout/Row';
import {SPACING} from '@constants/theme';
import {createStyleHook} from '@providers/ThemeProvider';

/** A label and its value, in a Card with `hasRows`. */
export function DetailRow({label, value, hasDivider}) {
  const styles = useStyles();
  return (
    <Row accessible style={[styles.row, hasDivider && styles.divider]}>
      <AppText color="secondaryText" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="bodyStrong" style={styles.value}>
        {value}
      </AppText>
    </Row>
  );
}

const useStyles = createStyleHook(colors => ({
  row: {
    justifyContent: 'space-between',
    marginHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  divider: {borderTopWidth: 1, borderTopColor: colors.border},
  label: {flex: 1},
  value: {maxWidth: '65%', textAlign: 'right'},
}));
