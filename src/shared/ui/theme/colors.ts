import palettes from './palettes.json';

export type ColorScheme = keyof typeof palettes;
export type ThemeColors = typeof palettes.light;
export type ColorToken = keyof ThemeColors;

export const THEME_COLORS: Record<ColorScheme, ThemeColors> = palettes;

/** Converts `#rrggbb` to the `R G B` form of Tailwind's colour variables. */
export function toRgbChannels(hexColor: string): string {
  return [1, 3, 5]
    .map(offset => parseInt(hexColor.slice(offset, offset + 2), 16))
    .join(' ');
}
