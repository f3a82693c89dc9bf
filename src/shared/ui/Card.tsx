import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { joinClasses } from './joinClasses';

const VARIANTS = {
  padded: 'border border-border bg-card p-4',
  /** For content that reaches the edges, such as a cover photo or a `StatusStrip`. */
  flush: 'overflow-hidden border border-border bg-card',
  /** The filled card of a screen's leading figure. Its text is `primaryForeground`. */
  hero: 'bg-hero p-4',
};

interface CardProps {
  variant?: keyof typeof VARIANTS;
  /** Makes the whole card a button, which must then contain no other control. */
  onPress?: () => void;
  accessibilityLabel?: string;
  /** Layout only, such as `gap-3`. */
  className?: string;
  children: ReactNode;
}

export function Card({
  variant = 'padded',
  onPress,
  accessibilityLabel,
  className,
  children,
}: CardProps): ReactElement {
  const cardClassName = joinClasses(
    'rounded-card',
    VARIANTS[variant],
    className,
  );
  if (!onPress) {
    return <View className={cardClassName}>{children}</View>;
  }
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className={joinClasses(cardClassName, 'active:opacity-70')}
    >
      {children}
    </Pressable>
  );
}
