import type { ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';

import { joinClasses } from './joinClasses';
import type { ColorToken } from './theme/colors';
import { useThemeColors } from './theme/useThemeColors';

const SIZES = { thin: 'h-1.5', regular: 'h-2', thick: 'h-2.5' };

interface ProgressBarProps {
  /** From 0 to 1; other values are clamped. */
  fraction: number;
  /** Read by screen readers. Omit it where adjacent text states the value. */
  label?: string;
  /** `primaryForeground` suits a hero card, and gets a translucent track. */
  color?: ColorToken;
  /** A second, longer bar behind the first. */
  secondary?: { fraction: number; color: ColorToken };
  size?: keyof typeof SIZES;
  /** Layout only, such as `flex-1`. */
  className?: string;
}

function toPercent(fraction: number): number {
  return Math.min(Math.max(fraction || 0, 0), 1) * 100;
}

function Fill({
  fraction,
  color,
}: {
  fraction: number;
  color: ColorToken;
}): ReactElement {
  const colors = useThemeColors();
  const width: DimensionValue = `${toPercent(fraction)}%`;
  return (
    <View
      testID="progress-fill"
      className="absolute bottom-0 left-0 top-0"
      style={{ width, backgroundColor: colors[color] }}
    />
  );
}

export function ProgressBar({
  fraction,
  label,
  color = 'primaryText',
  secondary,
  size = 'regular',
  className,
}: ProgressBarProps): ReactElement {
  const accessibility = label
    ? ({
        accessible: true,
        role: 'progressbar',
        'aria-label': label,
        'aria-valuemin': 0,
        'aria-valuemax': 100,
        'aria-valuenow': Math.round(toPercent(fraction)),
      } as const)
    : undefined;
  return (
    <View
      className={joinClasses(
        'overflow-hidden rounded-full',
        SIZES[size],
        color === 'primaryForeground'
          ? 'bg-primary-foreground/25'
          : 'bg-border/60',
        className,
      )}
      {...accessibility}
    >
      {secondary ? <Fill {...secondary} /> : null}
      <Fill fraction={fraction} color={color} />
    </View>
  );
}
