import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '../../../shared/ui/Icon';
import { joinClasses } from '../../../shared/ui/joinClasses';
import { Text } from '../../../shared/ui/Text';
import { type Tone, TONES } from '../../../shared/ui/theme/tones';

interface ChartNoticeProps {
  tone: Tone;
  icon: LucideIcon;
  title: string;
  message: string;
  onPress: () => void;
}

/** A full-width strip, lower than a `Banner` so that the chart keeps its room. */
export function ChartNotice({
  tone,
  icon,
  title,
  message,
  onPress,
}: ChartNoticeProps): ReactElement {
  const { surface, content } = TONES[tone];
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={joinClasses(
        'min-h-11 flex-row items-center gap-2.5 border-t border-border px-4 py-1.5 active:opacity-70',
        surface,
      )}
    >
      <Icon icon={icon} color={content} size={18} />
      <View className="flex-1">
        <Text
          variant="caption"
          weight="semibold"
          color={content}
          numberOfLines={1}
        >
          {title}
        </Text>
        <Text variant="caption" color={content} numberOfLines={1}>
          {message}
        </Text>
      </View>
      <Icon icon={ChevronRight} color={content} size={16} />
    </Pressable>
  );
}
