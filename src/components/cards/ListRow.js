import {View} from 'react-native';
import {Touchable} from '@components/buttons/Touchable';
import {AppText} from '@components/display/AppText';
import {Icon} from '@components/display/Icon';
import {SPACING} from '@constants/theme';
import {createStyleHook} from '@providers/ThemeProvider';

export function ListRow({
  leading,
  title,
  subtitle,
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
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText variant="caption" color="secondaryText" numberOfLines={2}>
              {subtitle}
            </AppText>
          )}
          {children}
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
  text: {flex: 1},
}));
