import { useContext } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { AreaContext } from '../navigation/screen-context';
import { usePreferencesStore } from '../stores/preferences-store';
import {
  DARK_COLORS,
  LIGHT_COLORS,
  type ThemeColors,
  type Tone,
  WIDE_LAYOUT_WIDTH,
} from './tokens';

export function useIsDarkTheme(): boolean {
  const systemScheme = useColorScheme();
  const appearance = usePreferencesStore((state) => state.appearance);
  return (appearance === 'system' ? systemScheme : appearance) === 'dark';
}

export function useColors(): ThemeColors {
  return useIsDarkTheme() ? DARK_COLORS : LIGHT_COLORS;
}

/** Returns the tint and text colors of `tone`, or of the current screen's area when it is omitted. */
export function useToneColors(tone?: Tone): { tint: string; text: string } {
  const colors = useColors();
  const area = useContext(AreaContext);
  return tone ? colors.tones[tone] : colors.accents[area];
}

export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= WIDE_LAYOUT_WIDTH;
}

/** Builds a style sheet for each theme once, and returns a hook that picks the current one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(buildStyles(DARK_COLORS));
  return function useStyles(): Styles {
    return useIsDarkTheme() ? darkStyles : lightStyles;
  };
}
