import type { ReactElement } from 'react';

import { PhotoStrip } from './PhotoStrip';
import { FieldFrame } from '../../../shared/ui/FieldFrame';
import { useAddPhotos } from '../hooks/useAddPhotos';

interface TaskPhotosProps {
  projectId: string;
  /** A saved task. */
  taskId: string;
}

export function TaskPhotos({
  projectId,
  taskId,
}: TaskPhotosProps): ReactElement {
  const source = useAddPhotos(projectId, { taskId });
  return (
    <FieldFrame label="Photos">
      <PhotoStrip
        projectId={projectId}
        filter={{ taskId }}
        addLabel="Add photo"
        source={source}
      />
    </FieldFrame>
  );
}
