import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Pressable, View, type ViewProps } from 'react-native';

import { Icon } from './Icon';
import { joinClasses } from './joinClasses';
import { Text } from './Text';

const VARIANTS = {
  /** One of a set; see `ChipGroup`. */
  choice: { role: 'radio', content: 'mutedForeground' },
  toggle: { role: 'checkbox', content: 'mutedForeground' },
  suggestion: { role: 'button', content: 'mutedForeground' },
  action: { role: 'button', content: 'primaryText' },
  /** Shows a cross; `onPress` removes it. */
  removable: { role: 'button', content: 'foreground' },
} as const;

interface ChipProps extends Pick<ViewProps, 'onLayout'> {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  isSelected?: boolean;
  isDisabled?: boolean;
  icon?: LucideIcon;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  variant = 'toggle',
  isSelected = false,
  isDisabled = false,
  icon,
  onLayout,
  accessibilityLabel,
}: ChipProps): ReactElement {
  const { role, content } = VARIANTS[variant];
  const color = isSelected ? 'primaryForeground' : content;
  const defaultLabel = variant === 'removable' ? `Remove ${label}` : label;
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel ?? defaultLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onLayout={onLayout}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={joinClasses(
        'min-h-11 max-w-full justify-center active:opacity-70',
        isDisabled && 'opacity-40',
      )}
    >
      <View
        className={joinClasses(
          'min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 py-1',
          isSelected ? 'border-primary bg-primary' : 'border-border bg-card',
        )}
      >
        {icon ? <Icon icon={icon} color={color} size={15} /> : null}
        <Text
          variant="label"
          color={color}
          numberOfLines={1}
          className="shrink"
        >
          {label}
        </Text>
        {variant === 'removable' ? (
          <Icon icon={X} color={color} size={15} />
        ) : null}
      </View>
    </Pressable>
  );
}
