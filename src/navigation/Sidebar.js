import {ScrollView, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {AppText} from '@components/display/AppText';
import {Icon} from '@components/display/Icon';
import {Logo} from '@components/display/Logo';
import {TAB_ICONS} from '@constants/routes';
import {RADII, SIZES, SPACING} from '@constants/theme';
import {createStyleHook} from '@providers/ThemeProvider';
import {TabBadge} from './TabBadge';
import {TabButton} from './TabButton';
import {useTabBadges} from './useTabBadges';

export function Sidebar({state, navigation, insets}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const badges = useTabBadges();
  const currentName = state.routeNames[state.index];
  return (
    <View
      role="tablist"
      style={[
        styles.sidebar,
        {
          width: SIZES.sidebar + insets.left,
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingBottom: insets.bottom,
        },
      ]}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.logo}>
          <Logo />
        </View>
        {state.routeNames.map(name => {
          const isSelected = name === currentName;
          return (
            <TabButton
              key={name}
              name={name}
              isSelected={isSelected}
              badge={badges[name]}
              navigation={navigation}
              style={[styles.item, isSelected && styles.selected]}>
              {color => (
                <>
                  <Icon name={TAB_ICONS[name]} color={color} />
                  <AppText
                    variant="bodyStrong"
                    color={color}
                    style={styles.label}>
                    {t(`tabs.${name}`)}
                  </AppText>
                  <TabBadge count={badges[name]?.count} />
                </>
              )}
            </TabButton>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  sidebar: {
    borderRightWidth: 1,
    borderRightColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: {padding: SPACING.lg, gap: SPACING.xs},
  logo: {
    paddingTop: SPACING.md,
    paddingLeft: SPACING.sm,
    paddingBottom: SPACING.xl,
  },
  item: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
  },
  selected: {backgroundColor: colors.infoTint},
  label: {flex: 1},
}));
