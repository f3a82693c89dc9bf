import { useMemo, useState } from 'react';
import {
  type NativeGesture,
  type PanGestureConfig,
  type PinchGestureConfig,
  useNativeGesture,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import {
  cancelAnimation,
  type SharedValue,
  useSharedValue,
  withDecay,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { changeMotionCount, type LiveViewport } from './useChartViewport';
import {
  clamp,
  getDayAt,
  getOffsetLimits,
  getViewportAt,
  type Plot,
} from '../domain/viewport';

const PAN_DISTANCE = 8;
const SCROLL_DISTANCE = 14;

interface ChartGestures {
  chartGesture: ReturnType<typeof useSimultaneousGestures>;
  /** For the scroll view, which would otherwise cancel a pinch on Android. */
  scrollGesture: NativeGesture;
  isPinching: boolean;
}

/** The day between the fingers and the day width at scale 1, when a pinch began. */
interface PinchAnchor {
  day: number;
  dayWidth: number;
}

function createPanConfig(
  { dayWidth, offset, motionCount }: LiveViewport,
  plot: Plot,
): PanGestureConfig {
  return {
    maxPointers: 1,
    activeOffsetX: [-PAN_DISTANCE, PAN_DISTANCE],
    failOffsetY: [-SCROLL_DISTANCE, SCROLL_DISTANCE],
    enableTrackpadTwoFingerGesture: true,
    onBegin: () => {
      'worklet';
      // A touch stops a fling, but not a zoom, which animates two values.
      if (motionCount.get() === 1) {
        cancelAnimation(offset);
      }
    },
    onActivate: () => {
      'worklet';
      changeMotionCount(motionCount, 1);
    },
    onUpdate: event => {
      'worklet';
      const limits = getOffsetLimits(dayWidth.get(), plot);
      offset.set(clamp(offset.get() - event.changeX, limits[0], limits[1]));
    },
    onDeactivate: event => {
      'worklet';
      const decay = {
        velocity: event.canceled ? 0 : -event.velocityX,
        clamp: getOffsetLimits(dayWidth.get(), plot),
      };
      offset.set(withDecay(decay, () => changeMotionCount(motionCount, -1)));
    },
  };
}

function createPinchConfig(
  { dayWidth, offset, motionCount }: LiveViewport,
  plot: Plot,
  plotLeft: number,
  anchor: SharedValue<PinchAnchor>,
  setIsPinching: (isPinching: boolean) => void,
): PinchGestureConfig {
  return {
    testID: 'chart-pinch',
    onActivate: event => {
      'worklet';
      const viewport = { dayWidth: dayWidth.get(), offset: offset.get() };
      anchor.set({
        day: getDayAt(event.focalX - plotLeft, viewport),
        dayWidth: viewport.dayWidth / event.scale,
      });
      changeMotionCount(motionCount, 1);
      scheduleOnRN(setIsPinching, true);
    },
    onUpdate: event => {
      'worklet';
      // When one finger lifts, the focal point jumps to the other.
      if (event.numberOfPointers < 2) {
        return;
      }
      const next = getViewportAt(
        anchor.get().day,
        event.focalX - plotLeft,
        anchor.get().dayWidth * event.scale,
        plot,
      );
      dayWidth.set(next.dayWidth);
      offset.set(next.offset);
    },
    onDeactivate: () => {
      'worklet';
      changeMotionCount(motionCount, -1);
      scheduleOnRN(setIsPinching, false);
    },
  };
}

/**
 * A horizontal pan with momentum, and a pinch that keeps the date between the
 * fingers in position. `plotLeft` is the plot's x in the gesture's view. The
 * configurations are memoised, or each redraw would reconfigure the handlers.
 */
export function useChartGestures(
  live: LiveViewport,
  plot: Plot,
  plotLeft: number,
): ChartGestures {
  const [isPinching, setIsPinching] = useState(false);
  const anchor = useSharedValue<PinchAnchor>({ day: 0, dayWidth: 1 });

  const pan = usePanGesture(
    useMemo(() => createPanConfig(live, plot), [live, plot]),
  );
  const pinch = usePinchGesture(
    useMemo(
      () => createPinchConfig(live, plot, plotLeft, anchor, setIsPinching),
      [live, plot, plotLeft, anchor],
    ),
  );
  const scrollGesture = useNativeGesture(
    useMemo(
      () => ({
        simultaneousWith: [pan, pinch],
        shouldCancelWhenOutside: false,
      }),
      [pan, pinch],
    ),
  );

  return {
    chartGesture: useSimultaneousGestures(pan, pinch),
    scrollGesture,
    isPinching,
  };
}
