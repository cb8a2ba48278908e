import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import type { AccentName, PaletteName } from '@/domain/palette';

import {
  applyOpacity,
  PALETTES,
  SURFACE_COLORS,
  TINT_OPACITY,
  type ColorScheme,
  type SurfaceColors,
} from './colors';

export type ColorName = keyof SurfaceColors | PaletteName | 'accent';

export type Theme = {
  colorScheme: ColorScheme;
  colors: Record<ColorName, string>;
  /** The `boxShadow` of floating elements. */
  shadow: string;
  getTint(colorName: ColorName): string;
};

export function createTheme(colorScheme: ColorScheme, accent: AccentName): Theme {
  const palette = PALETTES[colorScheme];
  const colors = { ...SURFACE_COLORS[colorScheme], ...palette, accent: palette[accent] };
  const shadowColor = applyOpacity(colors.backdrop, colorScheme === 'dark' ? 0.35 : 0.18);
  return {
    colorScheme,
    colors,
    // The second, tight shadow outlines a white element over a white card.
    shadow: `0 6px 16px ${shadowColor}, 0 0 2px ${shadowColor}`,
    getTint: (colorName) => applyOpacity(colors[colorName], TINT_OPACITY[colorScheme]),
  };
}

export const ThemeContext = createContext(createTheme('dark', 'indigo'));

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook for a StyleSheet that is built once per theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();

  function getStyles(theme: Theme): Styles {
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  }

  return function useStyles() {
    return getStyles(useTheme());
  };
}
