import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { darkPalette, lightPalette, type Palette } from './colors';

export const DarkThemeContext = createContext(false);

export function useIsDarkTheme(): boolean {
  return useContext(DarkThemeContext);
}

export function usePalette(): Palette {
  return useIsDarkTheme() ? darkPalette : lightPalette;
}

/** Returns a hook that gives the style sheet for the current theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  getStyles: (palette: Palette) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const lightStyles = StyleSheet.create(getStyles(lightPalette));
  const darkStyles = StyleSheet.create(getStyles(darkPalette));
  return function useStyles(): Styles {
    return useIsDarkTheme() ? darkStyles : lightStyles;
  };
}
