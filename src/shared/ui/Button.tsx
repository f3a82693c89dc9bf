import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import { Icon } from './Icon';
import { joinClasses } from './joinClasses';
import { Text } from './Text';
import { useThemeColors } from './theme/useThemeColors';

const VARIANTS = {
  primary: { surface: 'bg-primary', content: 'primaryForeground' },
  secondary: { surface: 'border border-border bg-card', content: 'foreground' },
  tonal: { surface: 'bg-accent', content: 'accentForeground' },
  plain: { surface: '', content: 'primaryText' },
  destructive: { surface: 'bg-destructive-fill', content: 'primaryForeground' },
  destructivePlain: { surface: '', content: 'destructive' },
} as const;

const SIZES = {
  regular: {
    className: 'min-h-13 rounded-[14px] px-4',
    textVariant: 'heading',
    iconSize: 20,
  },
  small: {
    className: 'min-h-11 rounded-control px-3',
    textVariant: 'body',
    iconSize: 17,
  },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: LucideIcon;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Replaces `label` for screen readers, where the label alone is ambiguous. */
  accessibilityLabel?: string;
  /** Layout only, such as `flex-1`. */
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  className,
}: ButtonProps): ReactElement {
  const colors = useThemeColors();
  const { surface, content } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={joinClasses(
        'flex-row items-center justify-center gap-2 py-2 active:opacity-70',
        SIZES[size].className,
        surface,
        isDisabled && 'opacity-40',
        className,
      )}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[content]} aria-hidden />
      ) : null}
      {icon && !isLoading ? (
        <Icon icon={icon} color={content} size={SIZES[size].iconSize} />
      ) : null}
      <Text
        variant={SIZES[size].textVariant}
        weight="semibold"
        color={content}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
