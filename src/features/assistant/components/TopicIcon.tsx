import type { LucideIcon } from 'lucide-react-native';
import FileText from 'lucide-react-native/icons/file-text';
import Hammer from 'lucide-react-native/icons/hammer';
import Landmark from 'lucide-react-native/icons/landmark';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';

import { IconTile } from '../../../shared/ui/IconTile';
import type { GuideTopic } from '../domain/guide';

const ICONS: Record<GuideTopic, LucideIcon> = {
  rules: Landmark,
  contracts: FileText,
  money: Wallet,
  works: Hammer,
};

export function TopicIcon({ topic }: { topic: GuideTopic }): ReactElement {
  return <IconTile icon={ICONS[topic]} size="small" />;
}
