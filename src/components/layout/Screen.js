import {useContext} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useNavigation, useRoute} from '@react-navigation/native';
import {PHONE_TAB_ROUTES, ROUTES} from '@constants/routes';
import {SPACING} from '@constants/theme';
import {useLayout} from '@hooks/useLayout';
import {createStyleHook} from '@providers/ThemeProvider';
import {Column} from './Column';
import {ScreenHeader} from './ScreenHeader';

/**
 * An admin screen: header, a fixed toolbar, the content and a fixed footer,
 * clear of the safe areas and the keyboard.
 */
export function Screen({toolbar, footer, maxWidth, children, ...headerProps}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const route = useRoute();
  const {isWide} = useLayout();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const paddingBottom = isTab && !isWide ? 0 : insets.bottom;
  const paddingLeft = isTab && isWide ? 0 : insets.left;

  function getBackHandler() {
    if (!isTab) {
      return () => navigation.goBack();
    }
    const isInTabBar = isWide || PHONE_TAB_ROUTES.includes(route.name);
    return isInTabBar ? undefined : () => navigation.navigate(ROUTES.more);
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.screen, {paddingLeft, paddingRight: insets.right}]}>
        <View style={[!isWide && styles.header, {paddingTop: insets.top}]}>
          <ScreenHeader
            onBack={getBackHandler()}
            maxWidth={maxWidth}
            {...headerProps}
          />
        </View>
        {toolbar && (
          <Column maxWidth={maxWidth} gap={SPACING.sm} style={styles.toolbar}>
            {toolbar}
          </Column>
        )}
        <View style={styles.screen}>{children}</View>
        <View style={[footer && styles.footer, {paddingBottom}]}>
          {footer && (
            <Column maxWidth={maxWidth} style={styles.footerContent}>
              {footer}
            </Column>
          )}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
  header: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  toolbar: {paddingTop: SPACING.lg},
  footer: {
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  footerContent: {paddingVertical: SPACING.md},
}));
