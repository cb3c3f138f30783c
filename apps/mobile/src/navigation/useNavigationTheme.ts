import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from '../theme/colors';
import { useTheme } from '../theme/useTheme';

function createNavigationTheme(baseTheme: Theme, colors: Colors): Theme {
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: colors.background, card: colors.surface },
  };
}

const NAVIGATION_THEMES = {
  light: createNavigationTheme(DefaultTheme, LIGHT_COLORS),
  dark: createNavigationTheme(DarkTheme, DARK_COLORS),
};

export function useNavigationTheme(): Theme {
  return NAVIGATION_THEMES[useTheme().colorScheme];
}
