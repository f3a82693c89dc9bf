import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { PhotoThumbnail } from './PhotoThumbnail';
import { Icon } from '../../../shared/ui/Icon';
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
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4"
      >
        {photos.map((photo, index) => (
          <View key={photo.id}>
            <PhotoThumbnail photo={photo} className="h-32 w-32 rounded-card" />
            <Pressable
              role="button"
              aria-label={`Remove photo ${index + 1}`}
              onPress={() => onRemove(photo)}
              className="absolute right-0 top-0 h-11 w-11 items-center justify-center active:opacity-60"
            >
              <View className="rounded-full bg-overlay/75 p-1.5">
                <Icon icon={X} color="primaryForeground" size={16} />
              </View>
            </Pressable>
          </View>
        ))}
      </ScrollView>
    </View>
  );
}
