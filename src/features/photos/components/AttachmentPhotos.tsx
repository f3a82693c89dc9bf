import { type ReactElement, useEffect } from 'react';

import { PhotoStrip } from './PhotoStrip';
import { useServices } from '../../../shared/hooks/useServices';
import { FieldFrame } from '../../../shared/ui/FieldFrame';
import { useWriteAction } from '../../../shared/ui/useWriteAction';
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
  const runAttach = useWriteAction();
  const runDiscard = useWriteAction();
  const filter = {
    kind,
    expenseId: kind === 'receipt' ? parentId : null,
    defectId: kind === 'defect' ? parentId : null,
  };

  async function attachPhotos(uris: string[]) {
    for (const uri of uris) {
      await library.addPhoto(projectId, uri, {
        ...filter,
        source: 'own',
        caption: '',
        taskId: null,
        takenAt: new Date(clock.getTime()).toISOString(),
      });
    }
  }
  const source = usePhotoSource(projectId, uris =>
    runAttach(() => attachPhotos(uris)),
  );

  useEffect(
    () => () => runDiscard(() => library.discardDraftAttachments(parentId)),
    [library, parentId, runDiscard],
  );

  return (
    <FieldFrame label={LABELS[kind].field}>
      <PhotoStrip
        projectId={projectId}
        filter={filter}
        addLabel={LABELS[kind].add}
        source={source}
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
