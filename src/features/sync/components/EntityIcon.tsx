import type { LucideIcon } from 'lucide-react-native';
import Calculator from 'lucide-react-native/icons/calculator';
import FilePen from 'lucide-react-native/icons/file-pen';
import FileText from 'lucide-react-native/icons/file-text';
import HardHat from 'lucide-react-native/icons/hard-hat';
import House from 'lucide-react-native/icons/house';
import Image from 'lucide-react-native/icons/image';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Receipt from 'lucide-react-native/icons/receipt';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';

import type { EntityName } from '../../../shared/api/records';
import { IconTile } from '../../../shared/ui/IconTile';

const ICONS: Record<EntityName, LucideIcon> = {
  project: House,
  estimateLine: Calculator,
  task: ListChecks,
  vendor: HardHat,
  changeOrder: FilePen,
  quote: FileText,
  expense: Receipt,
  defect: Wrench,
  photo: Image,
  chatMessage: MessageCircle,
};

export function EntityIcon({ entity }: { entity: EntityName }): ReactElement {
  return <IconTile icon={ICONS[entity]} />;
}
