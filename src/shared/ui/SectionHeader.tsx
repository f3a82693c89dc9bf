import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  /** `overline` names a group of rows, such as a month. */
  variant?: 'heading' | 'overline';
  /** Text at the end, such as a subtotal. */
  detail?: string;
  action?: { label: string; onPress: () => void; accessibilityLabel?: string };
}

export function SectionHeader({
  title,
  variant = 'heading',
  detail,
  action,
}: SectionHeaderProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3 pt-1">
      <Text
        role="heading"
        variant={variant}
        color={variant === 'heading' ? 'foreground' : 'mutedForeground'}
        className="shrink grow"
      >
        {title}
      </Text>
      {detail ? (
        <Text
          variant="footnote"
          color="mutedForeground"
          isTabular
          className="shrink text-right"
        >
          {detail}
        </Text>
      ) : null}
      {action ? (
        <Pressable
          role="button"
          aria-label={action.accessibilityLabel ?? action.label}
          onPress={() => action.onPress()}
          className="-my-3 min-h-11 min-w-11 items-end justify-center active:opacity-60"
        >
          <Text variant="label" color="primaryText">
            {action.label}
          </Text>
        </Pressable>
      ) : null}
    </View>
  );
}
