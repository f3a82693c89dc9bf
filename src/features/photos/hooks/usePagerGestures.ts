import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import {
  type ComposedGesture,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {
  type AnimatedStyle,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  clampOffset,
  getSwipeTarget,
  MAX_SCALE,
  type Size,
} from '../domain/viewerGeometry';

const DOUBLE_TAP_SCALE = 2.5;
const TIMING = { duration: 200 };
const NO_ZOOM = { scale: 1, x: 0, y: 0 };

interface PagerOptions {
  photoId: string;
  index: number;
  pageCount: number;
  viewport: Size;
  /** The current photo's size before zooming. */
  imageSize: Size;
  onIndexChange: (index: number) => void;
}

interface PagerGestures {
  gesture: ComposedGesture;
  pagesStyle: AnimatedStyle<ViewStyle>;
  zoomStyle: AnimatedStyle<ViewStyle>;
}

/**
 * Swipe, pinch and double tap on one surface. A drag moves a zoomed photo, and otherwise the
 * pages. A paging scroll view is not used, because on Android it cancels the pinch.
 */
export function usePagerGestures({
  photoId,
  index,
  pageCount,
  viewport: { width, height },
  imageSize,
  onIndexChange,
}: PagerOptions): PagerGestures {
  const position = useSharedValue(index);
  const zoom = useSharedValue(NO_ZOOM);
  const hasPinched = useSharedValue(false);

  useEffect(() => {
    position.set(withTiming(index, TIMING));
  }, [index, position]);

  useEffect(() => {
    zoom.set(NO_ZOOM);
  }, [photoId, zoom]);

  function clampZoom(scale: number, x: number, y: number) {
    'worklet';
    return {
      scale,
      x: clampOffset(x, imageSize.width * scale, width),
      y: clampOffset(y, imageSize.height * scale, height),
    };
  }

  /** Keeps the part of the photo that is under the focal point in its position. */
  function calculateZoom(targetScale: number, focalX: number, focalY: number) {
    'worklet';
    const { scale, x, y } = zoom.get();
    const nextScale = Math.min(Math.max(targetScale, 1), MAX_SCALE);
    const ratio = nextScale / scale;
    return clampZoom(
      nextScale,
      x * ratio + (focalX - width / 2) * (1 - ratio),
      y * ratio + (focalY - height / 2) * (1 - ratio),
    );
  }

  const pinch = usePinchGesture({
    testID: 'photo-pinch',
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      hasPinched.set(true);
      position.set(index);
      zoom.set(calculateZoom(zoom.get().scale * scaleChange, focalX, focalY));
    },
  });

  const pan = usePanGesture({
    testID: 'photo-pan',
    averageTouches: true,
    onBegin: () => {
      'worklet';
      hasPinched.set(false);
    },
    onUpdate: ({ changeX, changeY, translationX }) => {
      'worklet';
      const { scale, x, y } = zoom.get();
      if (scale > 1 || hasPinched.get()) {
        zoom.set(clampZoom(scale, x + changeX, y + changeY));
      } else {
        position.set(index - translationX / width);
      }
    },
    onDeactivate: event => {
      'worklet';
      if (zoom.get().scale === 1 && !hasPinched.get()) {
        const target = getSwipeTarget(event, { index, pageCount, width });
        position.set(withTiming(target, TIMING));
        scheduleOnRN(onIndexChange, target);
      }
    },
  });

  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 24,
    onActivate: ({ x, y }) => {
      'worklet';
      const targetScale = zoom.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      zoom.set(withTiming(calculateZoom(targetScale, x, y), TIMING));
    },
  });

  return {
    gesture: useSimultaneousGestures(pinch, pan, doubleTap),
    pagesStyle: useAnimatedStyle(() => ({
      transform: [{ translateX: -position.get() * width }],
    })),
    zoomStyle: useAnimatedStyle(() => {
      const { scale, x, y } = zoom.get();
      return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
    }),
  };
}
