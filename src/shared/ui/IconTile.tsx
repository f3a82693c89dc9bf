import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { joinClasses } from './joinClasses';
import { TONES, type Tone } from './theme/tones';

const SIZES = {
  small: { className: 'h-8 w-8 rounded-full', iconSize: 16 },
  regular: { className: 'h-10 w-10 rounded-control', iconSize: 20 },
  large: { className: 'h-14 w-14 rounded-card', iconSize: 26 },
};

export interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: keyof typeof SIZES;
}

export function IconTile({
  icon,
  tone = 'accent',
  size = 'regular',
}: IconTileProps): ReactElement {
  return (
    <View
      className={joinClasses(
        'items-center justify-center',
        SIZES[size].className,
        TONES[tone].surface,
      )}
    >
      <Icon
        icon={icon}
        color={TONES[tone].content}
        size={SIZES[size].iconSize}
      />
    </View>
  );
}
