import type { LucideIcon } from 'lucide-react-native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useProject } from '../../../shared/hooks/useProject';
import { useRecords } from '../../../shared/hooks/useRecords';
import { useSyncStatus } from '../../../shared/hooks/useSyncStatus';
import { Badge } from '../../../shared/ui/Badge';
import { Banner } from '../../../shared/ui/Banner';
import { IconTile } from '../../../shared/ui/IconTile';
import { ListCard } from '../../../shared/ui/ListCard';
import { ListRow } from '../../../shared/ui/ListRow';
import { useThemeColors } from '../../../shared/ui/theme/useThemeColors';
import { isUploaded, usePhotos } from '../../photos';
import { getDocumentFile, type DocumentKind } from '../domain/documents';
import { useShareFile } from '../hooks/useShareFile';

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

interface DocumentListProps {
  projectId: string;
  documents: readonly DocumentKind[];
  onShared: () => void;
}

export function DocumentList({
  projectId,
  documents,
  onShared,
}: DocumentListProps): ReactElement {
  const colors = useThemeColors();
  const project = useProject(projectId);
  const hasExpenses = useRecords('expense', projectId).length > 0;
  const hasDefects = useRecords('defect', projectId).length > 0;
  const hasWaitingDefectPhotos = usePhotos(projectId).some(
    photo => photo.kind === 'defect' && !isUploaded(photo),
  );
  const { isOnline } = useSyncStatus();
  const { mutate, isPending, isError } = useShareFile();
  const [chosenKind, setChosenKind] = useState<DocumentKind | null>(null);

  const emptyMessages: Partial<Record<DocumentKind, string>> = {
    expenses: hasExpenses ? undefined : 'Add an expense first',
    defects: hasDefects ? undefined : 'Add a defect first',
  };

  function shareDocument(kind: DocumentKind) {
    setChosenKind(kind);
    mutate(
      { file: getDocumentFile(kind, project), projectIds: [projectId] },
      { onSuccess: onShared },
    );
  }

  return (
    <>
      {isOnline ? null : (
        <Banner
          tone="warning"
          icon={CloudOff}
          title="You're offline"
          message="Connect to the internet to prepare a file."
        />
      )}
      {isOnline && isError && chosenKind ? (
        <Banner
          tone="destructive"
          title="Couldn't prepare the file"
          message="Check your connection."
          action={{ label: 'Retry', onPress: () => shareDocument(chosenKind) }}
        />
      ) : null}
      {isOnline && hasWaitingDefectPhotos && documents.includes('defects') ? (
        <Banner
          tone="warning"
          title="Some photos aren't uploaded yet"
          message="A defect list shared now will leave them out."
        />
      ) : null}
      <ListCard>
        {documents.map(kind => {
          const { title, description, format, icon } = OPTIONS[kind];
          const isPreparing = isPending && kind === chosenKind;
          const subtitle = emptyMessages[kind] ?? description;
          return (
            <ListRow
              key={kind}
              title={title}
              subtitle={isPreparing ? 'Preparing…' : subtitle}
              leading={<IconTile icon={icon} />}
              trailing={
                isPreparing ? (
                  <ActivityIndicator
                    aria-label="Preparing"
                    color={colors.primaryText}
                  />
                ) : (
                  <Badge label={format} />
                )
              }
              isDisabled={
                !isOnline ||
                emptyMessages[kind] !== undefined ||
                (isPending && !isPreparing)
              }
              onPress={isPreparing ? undefined : () => shareDocument(kind)}
            />
          );
        })}
      </ListCard>
    </>
  );
}
