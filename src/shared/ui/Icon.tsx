import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';

import type { ColorToken } from './theme/colors';
import { useThemeColors } from './theme/useThemeColors';

interface IconProps {
  icon: LucideIcon;
  color?: ColorToken;
  size?: number;
  strokeWidth?: number;
}

/** Decorative: the control or the text beside it carries the label. */
export const Icon = memo(function Icon({
  icon: Glyph,
  color = 'foreground',
  size = 20,
  strokeWidth = 2,
}: IconProps): ReactElement {
  const colors = useThemeColors();
  return (
    <Glyph
      color={colors[color]}
      size={size}
      strokeWidth={strokeWidth}
      style={FIXED_SIZE}
      aria-hidden
    />
  );
});

const FIXED_SIZE = { flexShrink: 0 };
