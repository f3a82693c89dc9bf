import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { PhotoPage } from './PhotoPage';
import type { PhotoItem } from '../domain/photoItem';
import { describePhoto } from '../domain/photoText';
import { fitImage, type Size } from '../domain/viewerGeometry';
import { usePagerGestures } from '../hooks/usePagerGestures';

interface PhotoPagerProps {
  photos: PhotoItem[];
  photo: PhotoItem;
  onIndexChange: (index: number) => void;
}

/** Shows `photo`, and mounts only its two neighbours in `photos`. */
export function PhotoPager({
  photos,
  photo,
  onIndexChange,
}: PhotoPagerProps): ReactElement {
  const windowSize = useWindowDimensions();
  const [viewport, setViewport] = useState<Size>(windowSize);
  const index = photos.indexOf(photo);
  const firstIndex = Math.max(index - 1, 0);
  const { gesture, pagesStyle, zoomStyle } = usePagerGestures({
    photoId: photo.id,
    index,
    pageCount: photos.length,
    viewport,
    imageSize: fitImage(photo, viewport),
    onIndexChange,
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={describePhoto(photo)}
        collapsable={false}
        style={styles.viewport}
        onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
      >
        <Animated.View style={[StyleSheet.absoluteFill, pagesStyle]}>
          {photos.slice(firstIndex, index + 2).map((page, offset) => (
            <View
              key={page.id}
              style={[
                styles.page,
                { left: (firstIndex + offset) * viewport.width },
              ]}
            >
              <Animated.View
                testID={page === photo ? 'current-photo' : undefined}
                style={[StyleSheet.absoluteFill, zoomStyle]}
              >
                <PhotoPage photo={page} />
              </Animated.View>
            </View>
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  page: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    overflow: 'hidden',
  },
});
