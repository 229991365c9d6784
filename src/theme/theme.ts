import { createContext, useContext } from 'react';
import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';
import { darkColors, lightColors, navyColors, type Colors } from './colors';

type ThemeName = 'light' | 'dark' | 'navy';

interface Theme {
  colors: Colors;
  isDark: boolean;
}

const THEMES: Record<ThemeName, Theme> = {
  light: { colors: lightColors, isDark: false },
  dark: { colors: darkColors, isDark: true },
  navy: { colors: navyColors, isDark: true },
};

/** Nest `<ThemeContext value="navy">` to restyle the components on a navy surface. */
export const ThemeContext = createContext<ThemeName>('light');

export function useTheme(): Theme {
  return THEMES[useContext(ThemeContext)];
}

/** Builds one style sheet per theme, and returns a hook that selects the current one. */
export function createThemedStyles<
  Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(buildStyles: (colors: Colors) => Styles): () => Readonly<Styles> {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(lightColors)),
    dark: StyleSheet.create(buildStyles(darkColors)),
    navy: StyleSheet.create(buildStyles(navyColors)),
  };
  return function useStyles() {
    return styleSheets[useContext(ThemeContext)];
  };
}
