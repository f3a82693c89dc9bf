import { createContext, useContext } from 'react';

import { THEME_COLORS, type ColorScheme, type ThemeColors } from './colors';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useThemeScheme(): ColorScheme {
  return useContext(ColorSchemeContext);
}

/** The current colours, for SVG and for components that take no `className`. */
export function useThemeColors(): ThemeColors {
  return THEME_COLORS[useThemeScheme()];
}
