import type { ReactElement } from 'react';

import { PhotoThumbnail } from './PhotoThumbnail';
import { useProjectSummaries } from '../../../shared/hooks/useProjectSummaries';

/** The top of a flush project card, or nothing without a photo. It loads none of the project's records. */
export function ProjectCover({
  projectId,
}: {
  projectId: string;
}): ReactElement | null {
  const coverPhoto = useProjectSummaries()[projectId]?.coverPhoto;
  return coverPhoto ? (
    <PhotoThumbnail photo={{ ...coverPhoto, projectId }} className="h-36" />
  ) : null;
}
