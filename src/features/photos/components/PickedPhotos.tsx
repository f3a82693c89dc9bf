import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { PhotoThumbnail } from './PhotoThumbnail';
import { IconButton } from '../../../shared/ui/IconButton';
import type { PhotoItem } from '../domain/photoItem';

interface PickedPhotosProps {
  photos: PhotoItem[];
  onRemove: (photo: PhotoItem) => void;
}

/** Previews the photos of the form. The last one cannot be removed. */
export function PickedPhotos({
  photos,
  onRemove,
}: PickedPhotosProps): ReactElement {
  if (photos.length === 1) {
    return <PhotoThumbnail photo={photos[0]!} className="h-48 rounded-card" />;
  }
  return (
    <View className="-mx-4">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-4"
      >
        {photos.map((photo, index) => (
          <View key={photo.id}>
            <PhotoThumbnail photo={photo} className="h-32 w-32 rounded-card" />
            <View className="absolute right-1 top-1">
              <IconButton
                icon={X}
                variant="overlay"
                label={`Remove photo ${index + 1}`}
                onPress={() => onRemove(photo)}
              />
            </View>
          </View>
        ))}
      </ScrollView>
    </View>
  );
}
