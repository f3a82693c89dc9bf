import { useState, type ReactElement } from 'react';

import { DocumentRow } from './DocumentRow';
import { useIsOnline } from '../../../shared/hooks/useIsOnline';
import { useProject } from '../../../shared/hooks/useProject';
import { useRecords } from '../../../shared/hooks/useRecords';
import { Banner } from '../../../shared/ui/Banner';
import { ListCard } from '../../../shared/ui/ListCard';
import { isUploaded, usePhotos } from '../../photos';
import { OfflineBanner } from '../../sync';
import { getDocumentFile, type DocumentKind } from '../domain/documents';
import { useShareFile } from '../hooks/useShareFile';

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
  const project = useProject(projectId);
  const hasExpenses = useRecords('expense', projectId).length > 0;
  const hasDefects = useRecords('defect', projectId).length > 0;
  const hasWaitingDefectPhotos = usePhotos(projectId).some(
    photo => photo.kind === 'defect' && !isUploaded(photo),
  );
  const isOnline = useIsOnline();
  const { mutate, isPending, isError } = useShareFile();
  const [chosenKind, setChosenKind] = useState<DocumentKind | null>(null);
  const preparingKind = isPending ? chosenKind : null;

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
      {isOnline ? null : <OfflineBanner message="Connect to prepare a file." />}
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
        {documents.map(kind => (
          <DocumentRow
            key={kind}
            kind={kind}
            emptyMessage={emptyMessages[kind]}
            isPreparing={kind === preparingKind}
            isDisabled={!isOnline || isPending}
            onPress={() => shareDocument(kind)}
          />
        ))}
      </ListCard>
    </>
  );
}
