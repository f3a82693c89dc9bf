import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { PhotoThumbnail } from './PhotoThumbnail';
import { IconButton } from '../../../shared/ui/IconButton';
import { joinClasses } from '../../../shared/ui/joinClasses';
import { useAnnouncement } from '../../../shared/ui/useAnnouncement';
import type { PhotoItem } from '../domain/photoItem';

/** With the two arrows, these fit 320 points. */
const THUMBNAIL_COUNT = 5;

interface PagerControlsProps {
  photos: PhotoItem[];
  index: number;
  onIndexChange: (index: number) => void;
}

/** The thumbnails around the photo at `index`, between Previous and Next. */
export function PagerControls({
  photos,
  index,
  onIndexChange,
}: PagerControlsProps): ReactElement {
  const centredIndex = index - Math.floor(THUMBNAIL_COUNT / 2);
  const firstIndex = Math.max(
    Math.min(centredIndex, photos.length - THUMBNAIL_COUNT),
    0,
  );
  const nearbyPhotos = photos.slice(firstIndex, firstIndex + THUMBNAIL_COUNT);
  useAnnouncement(`Photo ${index + 1} of ${photos.length}`);

  return (
    <View className="flex-row items-center justify-center py-2">
      <IconButton
        icon={ChevronLeft}
        label="Previous photo"
        isDisabled={index === 0}
        onPress={() => onIndexChange(index - 1)}
      />
      {nearbyPhotos.map((photo, offset) => (
        <Pressable
          key={photo.id}
          role="button"
          aria-label={`Show photo ${firstIndex + offset + 1}`}
          onPress={() => onIndexChange(firstIndex + offset)}
          className={joinClasses(
            'h-11 w-11 rounded-control border-2 p-0.5 active:opacity-60',
            photo === photos[index]
              ? 'border-foreground'
              : 'border-background opacity-70',
          )}
        >
          <PhotoThumbnail photo={photo} className="flex-1 rounded-lg" />
        </Pressable>
      ))}
      <IconButton
        icon={ChevronRight}
        label="Next photo"
        isDisabled={index === photos.length - 1}
        onPress={() => onIndexChange(index + 1)}
      />
    </View>
  );
}
