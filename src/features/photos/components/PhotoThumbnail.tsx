import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { Icon } from '../../../shared/ui/Icon';
import { joinClasses } from '../../../shared/ui/joinClasses';
import type { PhotoItem } from '../domain/photoItem';
import { usePhotoUri } from '../hooks/usePhotoUri';

interface PhotoThumbnailProps {
  photo: Pick<PhotoItem, 'id' | 'projectId' | 'thumbnailUrl'>;
  /** Sets the size and the radius. */
  className: string;
}

/** Decorative: the control around it carries the label. */
export function PhotoThumbnail({
  photo,
  className,
}: PhotoThumbnailProps): ReactElement {
  const { data: uri, isError } = usePhotoUri(
    photo,
    'thumbnail',
    photo.thumbnailUrl,
  );
  return (
    <View
      aria-hidden
      className={joinClasses(
        'items-center justify-center overflow-hidden bg-border/70',
        className,
      )}
    >
      {uri ? (
        <Image
          testID="photo-thumbnail"
          source={{ uri }}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {isError ? <Icon icon={ImageOff} color="mutedForeground" /> : null}
    </View>
  );
}
