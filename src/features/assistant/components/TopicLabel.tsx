import type { LucideIcon } from 'lucide-react-native';
import FileText from 'lucide-react-native/icons/file-text';
import Hammer from 'lucide-react-native/icons/hammer';
import Landmark from 'lucide-react-native/icons/landmark';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconTile } from '../../../shared/ui/IconTile';
import { Text } from '../../../shared/ui/Text';
import { type GuideTopic, TOPIC_NAMES } from '../domain/guide';

const ICONS: Record<GuideTopic, LucideIcon> = {
  rules: Landmark,
  contracts: FileText,
  money: Wallet,
  works: Hammer,
};

export function TopicLabel({ topic }: { topic: GuideTopic }): ReactElement {
  return (
    <View className="flex-row items-center gap-2 pt-1">
      <IconTile icon={ICONS[topic]} size="small" />
      <Text
        role="heading"
        variant="overline"
        color="mutedForeground"
        className="flex-1"
      >
        {TOPIC_NAMES[topic]}
      </Text>
    </View>
  );
}
