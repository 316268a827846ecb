import {View} from 'react-native';
import {Touchable} from '@components/buttons/Touchable';
import {AppText} from '@components/display/AppText';
import {Icon} from '@components/display/Icon';
import {SPACING} from '@constants/theme';
import {createStyleHook} from '@providers/ThemeProvider';

// Narrower than this, names and words break.
const MIN_TEXT_WIDTH = 136;

/** Unlike `trailing`, `pill` moves below the text if both do not fit side by side. */
export function ListRow({
  leading,
  title,
  subtitle,
  pill,
  trailing,
  onPress,
  hasChevron = Boolean(onPress),
  hasDivider,
  children,
  ...containerProps
}) {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={styles.container} {...containerProps}>
      <View style={[styles.row, hasDivider && styles.divider]}>
        {leading}
        <View style={styles.content}>
          <View style={pill ? styles.textBesidePill : styles.text}>
            <AppText variant="bodyStrong" numberOfLines={2}>
              {title}
            </AppText>
            {Boolean(subtitle) && (
              <AppText
                variant="caption"
                color="secondaryText"
                // A row that opens nothing is the only view of its text.
                numberOfLines={onPress ? 3 : undefined}>
                {subtitle}
              </AppText>
            )}
            {children}
          </View>
          {pill}
        </View>
        {trailing}
        {hasChevron && <Icon name="chevron-right" size={20} />}
      </View>
    </Container>
  );
}

const useStyles = createStyleHook(colors => ({
  container: {paddingHorizontal: SPACING.lg},
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  divider: {borderTopWidth: 1, borderTopColor: colors.border},
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
  text: {flex: 1},
  // With flexShrink, Yoga would ignore the flexBasis of the only flexible child.
  textBesidePill: {flexGrow: 1, flexBasis: MIN_TEXT_WIDTH},
}));
