import type { LucideIcon } from 'lucide-react-native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Badge } from '../../../shared/ui/Badge';
import { IconTile } from '../../../shared/ui/IconTile';
import { ListRow } from '../../../shared/ui/ListRow';
import { useThemeColors } from '../../../shared/ui/theme/useThemeColors';
import { useHasRoomForRowIcon } from '../../../shared/ui/useHasRoomForRowIcon';
import type { DocumentKind } from '../domain/documents';

interface DocumentOption {
  title: string;
  description: string;
  format: string;
  icon: LucideIcon;
}

const OPTIONS: Record<DocumentKind, DocumentOption> = {
  estimate: {
    title: 'Estimate and timeline',
    description: 'With prices, for your family',
    format: 'PDF',
    icon: FileText,
  },
  scope: {
    title: 'Request for quotation',
    description: 'Without prices, for contractors',
    format: 'PDF',
    icon: ClipboardList,
  },
  calendar: {
    title: 'Calendar file',
    description: 'Every task, for a calendar app',
    format: 'ICS',
    icon: CalendarPlus,
  },
  expenses: {
    title: 'Expenses',
    description: 'For Excel, Numbers or Sheets',
    format: 'CSV',
    icon: FileSpreadsheet,
  },
  defects: {
    title: 'Defect list',
    description: 'By room, with photos',
    format: 'PDF',
    icon: ClipboardCheck,
  },
};

interface DocumentRowProps {
  kind: DocumentKind;
  /** Set when the document would be empty. It replaces the description and disables the row. */
  emptyMessage?: string;
  isPreparing: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function DocumentRow({
  kind,
  emptyMessage,
  isPreparing,
  isDisabled,
  onPress,
}: DocumentRowProps): ReactElement {
  const colors = useThemeColors();
  const hasRoomForIcon = useHasRoomForRowIcon();
  const { title, description, format, icon } = OPTIONS[kind];
  const leading = hasRoomForIcon ? <IconTile icon={icon} /> : null;
  return isPreparing ? (
    <ListRow
      leading={leading}
      title={title}
      subtitle="Preparing…"
      trailing={
        <ActivityIndicator aria-label="Preparing" color={colors.primaryText} />
      }
    />
  ) : (
    <ListRow
      leading={leading}
      title={title}
      subtitle={emptyMessage ?? description}
      trailing={<Badge label={format} />}
      isDisabled={isDisabled || emptyMessage !== undefined}
      onPress={onPress}
    />
  );
}
