import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';

import { Icon } from '../../../shared/ui/Icon';
import { useThemeColors } from '../../../shared/ui/theme/useThemeColors';
import type { PhotoItem } from '../domain/photoItem';
import { usePhotoUri } from '../hooks/usePhotoUri';

/** One photo at full size. Its thumbnail shows underneath until the image has loaded. */
export function PhotoPage({ photo }: { photo: PhotoItem }): ReactElement {
  const colors = useThemeColors();
  const thumbnail = usePhotoUri(photo, 'thumbnail', photo.thumbnailUrl);
  const image = usePhotoUri(photo, 'image', photo.blobUrl);
  const uris = [...new Set([thumbnail.data, image.data])];
  return (
    <View className="flex-1 items-center justify-center">
      {uris.map(uri =>
        uri ? (
          <Image
            key={uri}
            source={{ uri }}
            resizeMode="contain"
            // Android would otherwise decode a local file at the view's size, too coarse to zoom.
            resizeMethod="scale"
            style={StyleSheet.absoluteFill}
          />
        ) : null,
      )}
      {image.isPending ? (
        <ActivityIndicator aria-hidden color={colors.foreground} />
      ) : null}
      {image.isError && thumbnail.isError ? (
        <Icon icon={ImageOff} color="mutedForeground" size={44} />
      ) : null}
    </View>
  );
}
