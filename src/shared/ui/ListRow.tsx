import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View, type AccessibilityProps } from 'react-native';

import { Icon } from './Icon';
import { joinClasses } from './joinClasses';
import { Text, type TextColor } from './Text';

const ROW_CLASS_NAME = 'min-h-14 flex-row items-center gap-3 py-3 pl-4';

export interface ListRowProps extends Pick<
  AccessibilityProps,
  'role' | 'aria-checked' | 'aria-expanded'
> {
  title: string;
  titleColor?: TextColor;
  titleWeight?: 'regular' | 'semibold';
  subtitle?: string;
  /** Usually an `IconTile` or a `CategoryIcon`. */
  leading?: ReactNode;
  /** Static content at the end, such as an amount or a `Badge`. */
  trailing?: ReactNode;
  /** A separate control at the end, outside the row's own touch target. */
  accessory?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
  isDisabled?: boolean;
  /** By default, screen readers read the row's text. */
  accessibilityLabel?: string;
  /** Static content under the subtitle, such as a `ProgressBar`. */
  children?: ReactNode;
}

export function ListRow({
  title,
  titleColor,
  titleWeight = 'semibold',
  subtitle,
  leading,
  trailing,
  accessory,
  hasChevron = false,
  onPress,
  isDisabled = false,
  accessibilityLabel,
  role = 'button',
  children,
  ...accessibilityState
}: ListRowProps): ReactElement {
  const className = joinClasses(
    ROW_CLASS_NAME,
    accessory ? 'flex-1 pr-2' : 'pr-4',
  );
  const content = (
    <>
      {leading}
      {/* A wide `trailing` moves under the text instead of squeezing it. */}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <View className="shrink grow basis-[88px]">
          <Text weight={titleWeight} color={titleColor} numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="footnote" color="mutedForeground" numberOfLines={3}>
              {subtitle}
            </Text>
          ) : null}
          {children}
        </View>
        {trailing ? (
          <View className="ml-auto max-w-full flex-row items-center gap-3 self-stretch">
            {trailing}
          </View>
        ) : null}
      </View>
      {hasChevron ? (
        <Icon icon={ChevronRight} color="mutedForeground" size={18} />
      ) : null}
    </>
  );
  const row = onPress ? (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={joinClasses(
        className,
        'active:bg-muted',
        isDisabled && 'opacity-50',
      )}
      {...accessibilityState}
    >
      {content}
    </Pressable>
  ) : (
    <View className={className}>{content}</View>
  );
  return accessory ? (
    <View className="flex-row items-center pr-2">
      {row}
      {accessory}
    </View>
  ) : (
    row
  );
}
