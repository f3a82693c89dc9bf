import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';

import { THEME_COLORS } from './colors';
import { useThemeScheme } from './useThemeColors';

export function useNavigationTheme(): Theme {
  const scheme = useThemeScheme();
  return useMemo(() => {
    const colors = THEME_COLORS[scheme];
    return {
      dark: scheme === 'dark',
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.primaryText,
        background: colors.background,
        card: colors.card,
        text: colors.foreground,
        border: colors.border,
        notification: colors.destructive,
      },
    };
  }, [scheme]);
}
