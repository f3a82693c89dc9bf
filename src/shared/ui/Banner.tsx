import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { joinClasses } from './joinClasses';
import { Text } from './Text';
import { TONES, type Tone } from './theme/tones';

const ICONS: Record<Tone, LucideIcon> = {
  neutral: Info,
  accent: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  destructive: CircleAlert,
};

interface BannerProps {
  title?: string;
  message?: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** Makes the whole banner a button with a chevron. Do not combine it with `action`. */
  onPress?: () => void;
  action?: { label: string; onPress: () => void };
}

export function Banner({
  title,
  message,
  tone = 'accent',
  icon = ICONS[tone],
  onPress,
  action,
}: BannerProps): ReactElement {
  const { surface, content } = TONES[tone];
  const className = joinClasses(
    'min-h-11 flex-row items-center gap-3 rounded-[14px] px-4 py-3',
    surface,
  );
  const body = (
    <>
      <Icon icon={icon} color={content} />
      <View className="flex-1">
        {title ? (
          <Text variant="label" color={content}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant="footnote" color={content}>
            {message}
          </Text>
        ) : null}
      </View>
    </>
  );
  if (onPress) {
    return (
      <Pressable
        role="button"
        onPress={() => onPress()}
        className={joinClasses(className, 'active:opacity-70')}
      >
        {body}
        <Icon icon={ChevronRight} color={content} size={18} />
      </Pressable>
    );
  }
  return (
    <View
      role={tone === 'destructive' ? 'alert' : undefined}
      aria-live="polite"
      className={className}
    >
      {body}
      {action ? (
        <Pressable
          role="button"
          onPress={() => action.onPress()}
          className="-my-3 min-h-11 min-w-11 max-w-[40%] items-center justify-center active:opacity-60"
        >
          <Text
            variant="label"
            weight="bold"
            color={content}
            className="text-right underline"
          >
            {action.label}
          </Text>
        </Pressable>
      ) : null}
    </View>
  );
}
