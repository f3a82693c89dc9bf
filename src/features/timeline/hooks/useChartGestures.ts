import { useState } from 'react';
import {
  type PinchGesture,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import {
  cancelAnimation,
  useSharedValue,
  withDecay,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  clamp,
  getDayAt,
  getOffsetLimits,
  getViewportAt,
  type Plot,
} from '../domain/viewport';
import { changeMotionCount, type LiveViewport } from './useChartViewport';

const PAN_DISTANCE = 8;
const SCROLL_DISTANCE = 14;

interface ChartGestures {
  gesture: ReturnType<typeof useSimultaneousGestures>;
  pinch: PinchGesture;
  isPinching: boolean;
}

/**
 * A horizontal pan with momentum, and a pinch that keeps the date between the
 * fingers in position. `plotLeft` is the plot's x in the gesture's view.
 */
export function useChartGestures(
  { dayWidth, offset, motionCount }: LiveViewport,
  plot: Plot,
  plotLeft: number,
): ChartGestures {
  const [isPinching, setIsPinching] = useState(false);
  const anchor = useSharedValue({ day: 0, dayWidthPerScale: 1 });

  const pan = usePanGesture({
    testID: 'chart-pan',
    maxPointers: 1,
    activeOffsetX: [-PAN_DISTANCE, PAN_DISTANCE],
    failOffsetY: [-SCROLL_DISTANCE, SCROLL_DISTANCE],
    enableTrackpadTwoFingerGesture: true,
    onBegin: () => {
      // A touch stops a fling, but lets a zoom animation finish.
      if (motionCount.get() === 1) {
        cancelAnimation(offset);
      }
    },
    onActivate: () => changeMotionCount(motionCount, 1),
    onUpdate: event => {
      const limits = getOffsetLimits(dayWidth.get(), plot);
      offset.set(clamp(offset.get() - event.changeX, limits[0], limits[1]));
    },
    onDeactivate: event => {
      const decay = {
        velocity: event.canceled ? 0 : -event.velocityX,
        clamp: getOffsetLimits(dayWidth.get(), plot),
      };
      offset.set(withDecay(decay, () => changeMotionCount(motionCount, -1)));
    },
  });

  const pinch = usePinchGesture({
    testID: 'chart-pinch',
    onActivate: event => {
      const viewport = { dayWidth: dayWidth.get(), offset: offset.get() };
      anchor.set({
        day: getDayAt(event.focalX - plotLeft, viewport),
        dayWidthPerScale: viewport.dayWidth / event.scale,
      });
      changeMotionCount(motionCount, 1);
      scheduleOnRN(setIsPinching, true);
    },
    onUpdate: event => {
      // When one finger lifts, the focal point jumps to the other.
      if (event.numberOfPointers < 2) {
        return;
      }
      const { day, dayWidthPerScale } = anchor.get();
      const next = getViewportAt(
        day,
        event.focalX - plotLeft,
        dayWidthPerScale * event.scale,
        plot,
      );
      dayWidth.set(next.dayWidth);
      offset.set(next.offset);
    },
    onDeactivate: () => {
      changeMotionCount(motionCount, -1);
      scheduleOnRN(setIsPinching, false);
    },
  });

  return { gesture: useSimultaneousGestures(pan, pinch), pinch, isPinching };
}
