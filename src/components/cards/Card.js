import {View} from 'react-native';
import {AppText} from '@components/display/AppText';
import {RADII, SPACING} from '@constants/theme';
import {createStyleHook} from '@providers/ThemeProvider';

/** With `hasRows`, the children are ListRows and reach the card's edges. */
export function Card({title, action, hasRows, style, children}) {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      {Boolean(title) && (
        <View style={styles.header}>
          <AppText variant="heading" role="heading" style={styles.title}>
            {title}
          </AppText>
          {action}
        </View>
      )}
      <View
        style={
          hasRows ? styles.rows : [styles.body, title && styles.bodyBelowTitle]
        }>
        {children}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  card: {
    overflow: 'hidden',
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
  },
  title: {flex: 1, paddingVertical: SPACING.md},
  rows: {flexGrow: 1},
  body: {padding: SPACING.lg, gap: SPACING.lg},
  bodyBelowTitle: {paddingTop: 0},
}));
