import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { joinClasses } from './joinClasses';

const VARIANTS = {
  empty: { surface: 'border-control', tickColor: null },
  outlined: { surface: 'border-primary-text', tickColor: 'primaryText' },
  filled: { surface: 'border-success bg-success', tickColor: 'card' },
} as const;

interface CheckRingProps {
  variant: keyof typeof VARIANTS;
  /** Layout only, such as `m-2`. */
  className?: string;
}

/** Decorative: the control around it carries the label and the state. */
export function CheckRing({
  variant,
  className,
}: CheckRingProps): ReactElement {
  const { surface, tickColor } = VARIANTS[variant];
  return (
    <View
      className={joinClasses(
        'h-7 w-7 items-center justify-center rounded-full border-2',
        surface,
        className,
      )}
    >
      {tickColor ? (
        <Icon icon={Check} color={tickColor} size={16} strokeWidth={3} />
      ) : null}
    </View>
  );
}
