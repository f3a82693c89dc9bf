import Database from 'lucide-react-native/icons/database';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconTile } from '../../../shared/ui/IconTile';
import { Sheet, type SheetProps } from '../../../shared/ui/Sheet';
import { Text } from '../../../shared/ui/Text';

const TOPICS = [
  {
    icon: Database,
    title: 'What we keep',
    text: 'Your e-mail address, projects, costs, photos and questions, so that they reach your other phones. This phone keeps a copy for offline use.',
  },
  {
    icon: EyeOff,
    title: 'No ads or tracking',
    text: "We don't sell your data or pass it to contractors. We e-mail you only the codes you ask for.",
  },
  {
    icon: MapPinOff,
    title: 'Photos',
    text: "We remove each photo's location and camera details before storing it.",
  },
  {
    icon: MessageCircle,
    title: 'The assistant',
    text: 'To answer you, our language model reads your question, recent messages and a summary of the project. We may review a reply that you report.',
  },
  {
    icon: Trash2,
    title: 'You stay in control',
    text: 'From Account, you can export your data or delete everything at any time.',
  },
];

export function PrivacySheet(
  props: Pick<SheetProps, 'isOpen' | 'onClose'>,
): ReactElement {
  return (
    <Sheet title="Privacy notice" {...props}>
      {TOPICS.map(({ icon, title, text }) => (
        <View key={title} className="flex-row gap-3 pb-1">
          <IconTile icon={icon} />
          <View className="flex-1 gap-0.5">
            <Text role="heading" weight="semibold">
              {title}
            </Text>
            <Text variant="footnote" color="mutedForeground">
              {text}
            </Text>
          </View>
        </View>
      ))}
    </Sheet>
  );
}
