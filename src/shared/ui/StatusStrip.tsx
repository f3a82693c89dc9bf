import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { joinClasses } from './joinClasses';
import { Text } from './Text';
import { TONES, type Tone } from './theme/tones';

interface StatusStripProps {
  label: string;
  icon: LucideIcon;
  tone?: Tone;
}

/** The tinted last row of a flush `Card`. */
export function StatusStrip({
  label,
  icon,
  tone = 'neutral',
}: StatusStripProps): ReactElement {
  const { surface, content } = TONES[tone];
  return (
    <View
      className={joinClasses(
        'flex-row items-center gap-2 px-4 py-2.5',
        surface,
      )}
    >
      <Icon icon={icon} color={content} size={16} />
      <Text variant="label" color={content} className="flex-1">
        {label}
      </Text>
    </View>
  );
}
