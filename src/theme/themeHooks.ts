import { StyleSheet, useColorScheme } from 'react-native';
import { useAppearanceStore } from '../stores/appearanceStore';
import { darkPalette, lightPalette, type Palette } from './palettes';

export function useIsDarkMode(): boolean {
  const systemScheme = useColorScheme();
  const appearance = useAppearanceStore((state) => state.appearance);
  return (appearance === 'automatic' ? systemScheme : appearance) === 'dark';
}

export function usePalette(): Palette {
  return useIsDarkMode() ? darkPalette : lightPalette;
}

/** Builds a style sheet once per palette, and returns the hook that selects the active one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (palette: Palette) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightPalette));
  const darkStyles = StyleSheet.create(buildStyles(darkPalette));
  return function useStyles() {
    return useIsDarkMode() ? darkStyles : lightStyles;
  };
}
