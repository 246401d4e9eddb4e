import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Appearance, Platform } from 'react-native';
import { DefaultTheme, ThemeProvider } from 'react-native-paper';
import { usePreferencesStore } from '../stores/preferences-store';
import { DARK_COLORS, LIGHT_COLORS, type ThemeColors } from './tokens';
import { useIsDarkTheme } from './use-theme';

// Importing MD3DarkTheme would defeat Paper's Babel plugin and bundle the whole library.
function createPaperTheme(colors: ThemeColors, isDark: boolean): typeof DefaultTheme {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      ...DefaultTheme.colors,
      primary: colors.accents.brand.text,
      background: colors.page,
      surface: colors.card,
      surfaceVariant: colors.inset,
      onSurface: colors.heading,
      outlineVariant: colors.divider,
    },
  };
}

const LIGHT_THEME = createPaperTheme(LIGHT_COLORS, false);
const DARK_THEME = createPaperTheme(DARK_COLORS, true);

export function AppThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const appearance = usePreferencesStore((state) => state.appearance);
  const isDarkTheme = useIsDarkTheme();

  // Keyboards, pickers and the card sheet follow the system's scheme unless it is overridden.
  useEffect(() => {
    if (Platform.OS !== 'web')
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);

  return <ThemeProvider theme={isDarkTheme ? DARK_THEME : LIGHT_THEME}>{children}</ThemeProvider>;
}
