import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { joinClasses } from './joinClasses';
import { Text } from './Text';
import { TONES } from './theme/tones';

const BADGE_TONES = {
  ...TONES,
  /** On a hero card. */
  hero: { surface: 'bg-overlay/20', content: 'primaryForeground' },
  /** On a photo. */
  overlay: { surface: 'bg-overlay/75', content: 'primaryForeground' },
} as const;

interface BadgeProps {
  label: string;
  tone?: keyof typeof BADGE_TONES;
  icon?: LucideIcon;
  /** Layout only, such as `self-start`. */
  className?: string;
}

export function Badge({
  label,
  tone = 'neutral',
  icon,
  className,
}: BadgeProps): ReactElement {
  const { surface, content } = BADGE_TONES[tone];
  return (
    <View
      className={joinClasses(
        'max-w-full flex-row items-center gap-1 rounded-full px-2.5 py-[3px]',
        surface,
        className,
      )}
    >
      {icon ? <Icon icon={icon} color={content} size={13} /> : null}
      <Text
        variant="caption"
        weight="semibold"
        color={content}
        numberOfLines={1}
        className="shrink"
      >
        {label}
      </Text>
    </View>
  );
}
