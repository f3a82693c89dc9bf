import { useSyncExternalStore } from 'react';

import { usePhotoSession } from './usePhotoSession';
import { useWriteAction } from '../../../shared/ui/useWriteAction';
import type { PhotoItem } from '../domain/photoItem';

/** The fraction sent, or null unless the photo is being uploaded. */
export function useUploadProgress(photoId: string): number | null {
  const { uploadQueue } = usePhotoSession();
  return useSyncExternalStore(uploadQueue.subscribeToProgress, () =>
    uploadQueue.getProgress(photoId),
  );
}

export function useRetryUploads(): (photos: PhotoItem[]) => void {
  const { uploadQueue } = usePhotoSession();
  const runWrite = useWriteAction();
  return photos =>
    runWrite(() =>
      Promise.all(photos.map(({ id }) => uploadQueue.retryUpload(id))),
    );
}
