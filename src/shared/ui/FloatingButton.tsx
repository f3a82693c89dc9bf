import type { LucideIcon } from 'lucide-react-native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { SHADOWS } from './theme/shadows';
import { useBottomInset } from './useBottomInset';

interface FloatingButtonProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
}

/** Render it after the body of a `Screen`, and set `hasFloatingButton` on that body. */
export function FloatingButton({
  label,
  onPress,
  icon = Plus,
}: FloatingButtonProps): ReactElement {
  const bottomInset = useBottomInset();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="absolute bottom-4 right-4 min-h-13 flex-row items-center gap-2 rounded-full bg-primary pl-4 pr-5 active:opacity-80"
      style={{ ...SHADOWS.floating, marginBottom: bottomInset }}
    >
      <Icon icon={icon} color="primaryForeground" />
      <Text variant="heading" color="primaryForeground">
        {label}
      </Text>
    </Pressable>
  );
}
