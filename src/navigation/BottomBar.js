import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {AppText} from '@components/display/AppText';
import {Icon} from '@components/display/Icon';
import {PHONE_TAB_ROUTES, ROUTES, TAB_ICONS} from '@constants/routes';
import {RADII, SPACING} from '@constants/theme';
import {createStyleHook} from '@providers/ThemeProvider';
import {TabBadge} from './TabBadge';
import {TabButton} from './TabButton';
import {useTabBadges} from './useTabBadges';

export function BottomBar({state, navigation, insets}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const badges = useTabBadges();
  const currentName = state.routeNames[state.index];
  const selectedName = PHONE_TAB_ROUTES.includes(currentName)
    ? currentName
    : ROUTES.more;
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}>
      {PHONE_TAB_ROUTES.map(name => {
        const isSelected = name === selectedName;
        return (
          <TabButton
            key={name}
            name={name}
            isSelected={isSelected}
            badge={badges[name]}
            navigation={navigation}
            style={styles.item}>
            {color => (
              <>
                <View style={[styles.icon, isSelected && styles.selected]}>
                  <Icon name={TAB_ICONS[name]} color={color} />
                  <TabBadge count={badges[name]?.count} style={styles.badge} />
                </View>
                <AppText
                  variant="label"
                  color={color}
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.1}
                  style={styles.label}>
                  {t(`tabs.${name}`)}
                </AppText>
              </>
            )}
          </TabButton>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  item: {flex: 1, alignItems: 'center', paddingVertical: SPACING.sm},
  icon: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.round,
  },
  selected: {backgroundColor: colors.infoTint},
  badge: {position: 'absolute', top: -SPACING.xs, left: SPACING.xxl},
  label: {fontSize: 12},
}));
