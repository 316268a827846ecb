import {createContext, useContext} from 'react';
import {StatusBar, StyleSheet, useColorScheme} from 'react-native';
import {useSelector} from 'react-redux';
import {DARK_THEME, LIGHT_THEME} from '@constants/theme';
import {selectPreferences} from '@store/preferencesSlice';

const ThemeContext = createContext(LIGHT_THEME);

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook that gives a component its style sheet for the current theme. */
export function createStyleHook(buildStyles) {
  const stylesByTheme = new Map();
  return function useStyles() {
    const theme = useTheme();
    if (!stylesByTheme.has(theme)) {
      stylesByTheme.set(theme, StyleSheet.create(buildStyles(theme.colors)));
    }
    return stylesByTheme.get(theme);
  };
}

/** @param {{themeMode: 'system' | 'light' | 'dark'}} props */
export function ThemeModeProvider({themeMode, children}) {
  const systemMode = useColorScheme();
  const isDark = (themeMode === 'system' ? systemMode : themeMode) === 'dark';
  return (
    <ThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}

export function ThemeProvider({children}) {
  const {themeMode} = useSelector(selectPreferences);
  return (
    <ThemeModeProvider themeMode={themeMode}>{children}</ThemeModeProvider>
  );
}
