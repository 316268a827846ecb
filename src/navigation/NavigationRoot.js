import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import {ConfirmProvider} from '@providers/ConfirmProvider';
import {useTheme} from '@providers/ThemeProvider';

const DOCUMENT_TITLE = {enabled: false};

/** The container of one navigator. Unmounting it also dismisses its confirmation sheet. */
export function NavigationRoot({children, ...containerProps}) {
  const {colors, isDark} = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const theme = {
    ...baseTheme,
    colors: {...baseTheme.colors, background: colors.background},
  };
  return (
    <NavigationContainer
      theme={theme}
      documentTitle={DOCUMENT_TITLE}
      {...containerProps}>
      <ConfirmProvider>{children}</ConfirmProvider>
    </NavigationContainer>
  );
}
