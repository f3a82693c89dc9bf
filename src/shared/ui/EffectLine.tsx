import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

const COLORS = {
  none: 'mutedForeground',
  increase: 'warning',
  decrease: 'success',
} as const;

export type EffectDirection = keyof typeof COLORS;

/** Compares two amounts, or two `yyyy-MM-dd` dates. */
export function getEffectDirection<Value extends number | string>(
  current: Value,
  next: Value,
): EffectDirection {
  if (next === current) {
    return 'none';
  }
  return next > current ? 'increase' : 'decrease';
}

interface EffectLineProps {
  icon: LucideIcon;
  text: string;
  direction: EffectDirection;
}

/** States, above a Save button, what saving does to a cost or a date. */
export function EffectLine({
  icon,
  text,
  direction,
}: EffectLineProps): ReactElement {
  const color = COLORS[direction];
  return (
    <View aria-live="polite" className="flex-row items-center gap-2">
      <Icon icon={icon} color={color} size={16} />
      <Text variant="label" color={color} className="shrink">
        {text}
      </Text>
    </View>
  );
}
