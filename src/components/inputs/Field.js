import {View} from 'react-native';
import {AppText} from '@components/display/AppText';
import {SPACING} from '@constants/theme';
import {createStyleHook} from '@providers/ThemeProvider';

/** A label above a control, with its error or hint below. */
export function Field({label, hint, error, style, children}) {
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      {Boolean(label) && <AppText variant="bodyStrong">{label}</AppText>}
      {children}
      {Boolean(error || hint) && (
        <AppText
          variant="caption"
          color={error ? 'danger' : 'secondaryText'}
          role={error ? 'alert' : undefined}>
          {error || hint}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyleHook(() => ({field: {gap: SPACING.sm}}));
