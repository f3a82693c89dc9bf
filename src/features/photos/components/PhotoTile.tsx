import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { PhotoThumbnail } from './PhotoThumbnail';
import { UploadOverlay } from './UploadOverlay';
import { Badge } from '../../../shared/ui/Badge';
import type { PhotoFilter } from '../../../shared/ui/routes/photosRoutes';
import { useRootNavigation } from '../../../shared/ui/routes/useRootNavigation';
import { isUploaded, type PhotoItem } from '../domain/photoItem';
import { describePhoto } from '../domain/photoText';

interface PhotoTileProps {
  photo: PhotoItem;
  /** Selects the photos that the viewer swipes through. */
  filter: PhotoFilter;
  /** Set while the photo's form is unsaved, so that its upload cannot start. */
  isDraft?: boolean;
}

export const PhotoTile = memo(function PhotoTile({
  photo,
  filter,
  isDraft = false,
}: PhotoTileProps): ReactElement {
  const navigation = useRootNavigation();
  const { id: photoId, projectId } = photo;
  return (
    <View className="flex-1">
      <Pressable
        role="button"
        aria-label={describePhoto(photo)}
        onPress={() =>
          navigation.navigate('PhotoViewer', { projectId, photoId, filter })
        }
        className="flex-1 active:opacity-70"
      >
        <PhotoThumbnail photo={photo} className="flex-1 rounded-control" />
        {photo.source === 'contractor' && !photo.failure ? (
          <View className="absolute bottom-1 left-1 right-0 items-start">
            <Badge label="Contractor" tone="overlay" />
          </View>
        ) : null}
      </Pressable>
      {isDraft || isUploaded(photo) ? null : <UploadOverlay photo={photo} />}
    </View>
  );
});
