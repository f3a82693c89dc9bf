import { vars } from 'nativewind';
import type { ReactElement, ReactNode } from 'react';
import { useColorScheme, View, type ViewStyle } from 'react-native';

import { THEME_COLORS, toRgbChannels, type ColorScheme } from './colors';
import { ColorSchemeContext } from './useThemeColors';

function createVariables(scheme: ColorScheme): ViewStyle {
  return vars(
    Object.fromEntries(
      Object.entries(THEME_COLORS[scheme]).map(([token, color]) => [
        `--${token}`,
        toRgbChannels(color),
      ]),
    ),
  );
}

const VARIABLES = {
  light: createVariables('light'),
  dark: createVariables('dark'),
};

interface ThemeProviderProps {
  /** Overrides the system's scheme, for a surface that is always dark. */
  scheme?: ColorScheme;
  children: ReactNode;
}

export function ThemeProvider({
  scheme,
  children,
}: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const activeScheme = scheme ?? systemScheme;
  return (
    <ColorSchemeContext value={activeScheme}>
      <View className="flex-1" style={VARIABLES[activeScheme]}>
        {children}
      </View>
    </ColorSchemeContext>
  );
}
