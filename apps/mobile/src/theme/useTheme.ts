import { useColorScheme, type StyleSheet } from 'react-native';
import { usePreferenceStore } from '../store/preferenceStore';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';

export interface Theme {
  colorScheme: 'light' | 'dark';
  colors: Colors;
}

const LIGHT_THEME: Theme = { colorScheme: 'light', colors: LIGHT_COLORS };
const DARK_THEME: Theme = { colorScheme: 'dark', colors: DARK_COLORS };

export function useTheme(): Theme {
  const systemScheme = useColorScheme();
  const preference = usePreferenceStore((state) => state.theme);
  const colorScheme = preference === 'system' ? systemScheme : preference;
  return colorScheme === 'dark' ? DARK_THEME : LIGHT_THEME;
}

/** Builds the styles once per theme, and returns a hook that selects the current theme's. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = { light: createStyles(LIGHT_COLORS), dark: createStyles(DARK_COLORS) };
  return function useStyles() {
    return stylesByScheme[useTheme().colorScheme];
  };
}
