import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon } from './Icon';
import { joinClasses } from './joinClasses';

const VARIANTS = {
  plain: { surface: '', content: 'foreground' },
  muted: { surface: '', content: 'mutedForeground' },
  link: { surface: '', content: 'primaryText' },
  destructive: { surface: '', content: 'destructive' },
  tonal: { surface: 'bg-accent', content: 'accentForeground' },
  primary: { surface: 'bg-primary', content: 'primaryForeground' },
} as const;

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  isDisabled = false,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={joinClasses(
        'h-11 w-11 items-center justify-center rounded-full active:opacity-60',
        VARIANTS[variant].surface,
        isDisabled && 'opacity-40',
      )}
    >
      <Icon icon={icon} color={VARIANTS[variant].content} size={22} />
    </Pressable>
  );
}
