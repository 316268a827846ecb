import {Button} from '@components/buttons/Button';
import {SPACING} from '@constants/theme';
import {createStyleHook} from '@providers/ThemeProvider';
import {useKioskLayout} from './useKioskLayout';

/** A button in a Row. Widths are equal on a tablet, and follow the labels on a phone. */
export function RowButton(buttonProps) {
  const styles = useStyles();
  const {isTablet} = useKioskLayout();
  return (
    <Button
      size="large"
      style={[styles.button, isTablet && styles.equalWidth]}
      {...buttonProps}
    />
  );
}

const useStyles = createStyleHook(() => ({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    alignSelf: 'stretch',
    paddingHorizontal: SPACING.sm,
  },
  equalWidth: {flexBasis: 0},
}));
