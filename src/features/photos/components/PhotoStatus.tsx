import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';

import { Banner } from '../../../shared/ui/Banner';
import { isUploaded, type PhotoItem } from '../domain/photoItem';
import { FAILURE_MESSAGES } from '../domain/photoText';
import { usePhotoUri } from '../hooks/usePhotoUri';
import { useRetryUploads, useUploadProgress } from '../hooks/useUpload';

/** Tells the viewer's user about an unfinished upload or a failed download. */
export function PhotoStatus({
  photo,
}: {
  photo: PhotoItem;
}): ReactElement | null {
  const progress = useUploadProgress(photo.id);
  const retryUploads = useRetryUploads();
  const image = usePhotoUri(photo, 'image', photo.blobUrl);

  if (photo.failure) {
    return (
      <Banner
        tone="warning"
        title="Not uploaded"
        message={FAILURE_MESSAGES[photo.failure]}
        action={{ label: 'Retry', onPress: () => retryUploads([photo]) }}
      />
    );
  }
  if (!isUploaded(photo)) {
    return (
      <Banner
        tone="neutral"
        icon={CloudUpload}
        title={progress === null ? 'Waiting to upload' : 'Uploading…'}
        message="It is saved on this phone."
      />
    );
  }
  return image.isError ? (
    <Banner
      tone="neutral"
      icon={ImageOff}
      title="Couldn't load the full photo"
      message="Check your connection."
      action={{ label: 'Retry', onPress: () => void image.refetch() }}
    />
  ) : null;
}
