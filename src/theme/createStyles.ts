import type { ImageStyle, TextStyle, ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native';

import { type Palette, palettes } from './colors';
import { useScheme } from './ThemeProvider';

/** Builds one style sheet for each color scheme, and returns the hook that selects between them. */
export function createStyles<
  const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(buildStyles: (colors: Palette) => Styles): () => Readonly<Styles> {
  const sheets = {
    dark: StyleSheet.create(buildStyles(palettes.dark)),
    light: StyleSheet.create(buildStyles(palettes.light)),
  };
  return function useStyles() {
    return sheets[useScheme()];
  };
}
