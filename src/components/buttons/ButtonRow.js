import {Button} from './Button';
import {Row} from '@components/layout/Row';
import {SIZES, SPACING} from '@constants/theme';
import {createStyleHook} from '@providers/ThemeProvider';

/**
 * A footer's buttons, side by side, or stacked if their labels do not fit.
 * `buttons` holds the props of each Button; falsy entries are skipped.
 */
export function ButtonRow({buttons}) {
  const styles = useStyles();
  return (
    <Row isWrapping style={styles.row}>
      {buttons.map(
        (buttonProps, index) =>
          buttonProps && (
            <Button key={index} style={styles.button} {...buttonProps} />
          ),
      )}
    </Row>
  );
}

const useStyles = createStyleHook(() => ({
  row: {width: '100%', maxWidth: SIZES.form, alignSelf: 'center'},
  button: {flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.md},
}));
