import type { ReactElement } from 'react';

import { PhotoStrip } from './PhotoStrip';
import { useServices } from '../../../shared/hooks/useServices';
import { FieldFrame } from '../../../shared/ui/FieldFrame';
import { useWriteAction } from '../../../shared/ui/useWriteAction';
import { createDetails } from '../domain/photoItem';
import { useDiscardOnUnmount } from '../hooks/useDiscardOnUnmount';
import { useHasDraftPhotos } from '../hooks/usePhotos';
import { usePhotoSession } from '../hooks/usePhotoSession';
import { usePhotoSource } from '../hooks/usePhotoSource';

const LABELS = {
  receipt: { field: 'Receipt', add: 'Add receipt' },
  defect: { field: 'Photos', add: 'Add photo' },
};

interface AttachmentPhotosProps {
  projectId: string;
  kind: keyof typeof LABELS;
  /**
   * The id of the expense or defect, or the id that its form will save it with. Photos wait for
   * that record, and are dropped if the form closes without creating it.
   */
  parentId: string;
}

export function AttachmentPhotos({
  projectId,
  kind,
  parentId,
}: AttachmentPhotosProps): ReactElement {
  const { clock } = useServices();
  const { library } = usePhotoSession();
  const runWrite = useWriteAction();
  const isDraft = useHasDraftPhotos(parentId);
  const filter = {
    kind,
    expenseId: kind === 'receipt' ? parentId : null,
    defectId: kind === 'defect' ? parentId : null,
  };

  function attachPhotos(uris: string[]) {
    const details = createDetails(filter, clock.getTime());
    // All are queued at once, so that closing the form cannot overtake the later ones.
    return Promise.all(
      uris.map(uri => library.addPhoto(projectId, uri, details)),
    );
  }
  const source = usePhotoSource(projectId, uris =>
    runWrite(() => attachPhotos(uris)),
  );
  useDiscardOnUnmount([parentId]);

  return (
    <FieldFrame label={LABELS[kind].field}>
      <PhotoStrip
        projectId={projectId}
        filter={filter}
        addLabel={LABELS[kind].add}
        source={source}
        isDraft={isDraft}
      />
    </FieldFrame>
  );
}

interface ReceiptPhotosProps {
  projectId: string;
  expenseId: string;
}

export function ReceiptPhotos({
  projectId,
  expenseId,
}: ReceiptPhotosProps): ReactElement {
  return (
    <AttachmentPhotos
      projectId={projectId}
      kind="receipt"
      parentId={expenseId}
    />
  );
}
