import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { joinClasses } from './joinClasses';
import { Text } from './Text';
import { TONES, type Tone } from './theme/tones';

interface StatusStripProps {
  label: string;
  icon: LucideIcon;
  tone?: Tone;
  action?: { label: string; onPress: () => void; accessibilityLabel?: string };
}

/** The tinted last row of a flush `Card`. */
export function StatusStrip({
  label,
  icon,
  tone = 'neutral',
  action,
}: StatusStripProps): ReactElement {
  const { surface, content } = TONES[tone];
  return (
    <View className={joinClasses('flex-row items-center gap-2 px-4', surface)}>
      <Icon icon={icon} color={content} size={16} />
      <Text variant="label" color={content} className="flex-1 py-2.5">
        {label}
      </Text>
      {action ? (
        <Pressable
          role="button"
          aria-label={action.accessibilityLabel ?? action.label}
          onPress={() => action.onPress()}
          className="-mr-4 min-h-11 justify-center px-4 active:opacity-60"
        >
          <Text
            variant="label"
            color={tone === 'accent' ? content : 'primaryText'}
          >
            {action.label}
          </Text>
        </Pressable>
      ) : null}
    </View>
  );
}
