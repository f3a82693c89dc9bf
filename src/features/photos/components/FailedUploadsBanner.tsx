import type { ReactElement } from 'react';

import { formatCount } from '../../../shared/domain/formatCount';
import { Banner } from '../../../shared/ui/Banner';
import type { PhotoItem } from '../domain/photoItem';
import { useRetryUploads } from '../hooks/useUpload';

/** Shown for several failures, or for one whose tile is outside `visiblePhotos`, such as a receipt. */
export function FailedUploadsBanner({
  photos,
  visiblePhotos,
}: {
  photos: PhotoItem[];
  visiblePhotos: PhotoItem[];
}): ReactElement | null {
  const retryUploads = useRetryUploads();
  const failedPhotos = photos.filter(({ failure }) => failure);
  if (
    failedPhotos.length <= 1 &&
    failedPhotos.every(photo => visiblePhotos.includes(photo))
  ) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      title={`${formatCount(failedPhotos.length, 'photo')} failed to upload`}
      action={{
        label: failedPhotos.length === 1 ? 'Retry' : 'Retry all',
        onPress: () => retryUploads(failedPhotos),
      }}
    />
  );
}
