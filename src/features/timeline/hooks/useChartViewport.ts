import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import {
  type SharedValue,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import {
  getDayAt,
  getFittedDayWidth,
  getViewportAt,
  type Plot,
  PLOT_PADDING,
  shouldRedraw,
  type Viewport,
} from '../domain/viewport';

const TRANSITION = { duration: 260 };

/** The viewport on the UI thread, which changes on every frame of a gesture. */
export interface LiveViewport {
  dayWidth: SharedValue<number>;
  offset: SharedValue<number>;
  /** The number of gestures and animations under way. */
  motionCount: SharedValue<number>;
}

export interface ChartViewport {
  live: LiveViewport;
  /** The viewport that React last drew. It equals the live one at rest. */
  drawn: Viewport;
  isMoving: boolean;
  /** Animates to show `day` near the left edge, by default at the current zoom. */
  showDay: (day: number, dayWidth?: number) => void;
}

export function changeMotionCount(
  motionCount: SharedValue<number>,
  change: number,
): void {
  'worklet';
  motionCount.set(motionCount.get() + change);
}

function animateTo(
  value: SharedValue<number>,
  target: number,
  motionCount: SharedValue<number>,
): void {
  'worklet';
  changeMotionCount(motionCount, 1);
  value.set(
    withTiming(target, TRANSITION, () => changeMotionCount(motionCount, -1)),
  );
}

/**
 * Gestures move the live viewport without React. React draws again only when
 * the last drawing no longer covers the plot, and once more at rest.
 */
export function useChartViewport(plot: Plot): ChartViewport {
  const [drawn, setDrawn] = useState(() =>
    getViewportAt(0, PLOT_PADDING, getFittedDayWidth(plot), plot),
  );
  const [isMoving, setIsMoving] = useState(false);
  const dayWidth = useSharedValue(drawn.dayWidth);
  const offset = useSharedValue(drawn.offset);
  const motionCount = useSharedValue(0);
  const live = useMemo(
    () => ({ dayWidth, offset, motionCount }),
    [dayWidth, offset, motionCount],
  );
  const requested = useSharedValue(drawn);

  useAnimatedReaction(
    () => ({
      viewport: { dayWidth: dayWidth.get(), offset: offset.get() },
      isMoving: motionCount.get() > 0,
    }),
    (current, previous) => {
      const { viewport } = current;
      const last = requested.get();
      const isStale = current.isMoving
        ? shouldRedraw(last, viewport, plot.width)
        : viewport.dayWidth !== last.dayWidth ||
          viewport.offset !== last.offset;
      if (isStale) {
        requested.set(viewport);
        scheduleOnRN(setDrawn, viewport);
      }
      if (current.isMoving !== (previous?.isMoving ?? false)) {
        scheduleOnRN(setIsMoving, current.isMoving);
      }
    },
  );

  // A fitted chart stays fitted when the project or the screen changes size.
  const fittedDayWidthRef = useRef(drawn.dayWidth);
  useEffect(() => {
    const current = { dayWidth: dayWidth.get(), offset: offset.get() };
    const isFitted = current.dayWidth <= fittedDayWidthRef.current;
    fittedDayWidthRef.current = getFittedDayWidth(plot);
    const next = getViewportAt(
      getDayAt(PLOT_PADDING, current),
      PLOT_PADDING,
      isFitted ? fittedDayWidthRef.current : current.dayWidth,
      plot,
    );
    dayWidth.set(next.dayWidth);
    offset.set(next.offset);
  }, [plot, dayWidth, offset]);

  const showDay = useCallback(
    (day: number, nextDayWidth?: number) => {
      const next = getViewportAt(
        day,
        plot.width / 4,
        nextDayWidth ?? dayWidth.get(),
        plot,
      );
      scheduleOnUI(() => {
        animateTo(dayWidth, next.dayWidth, motionCount);
        animateTo(offset, next.offset, motionCount);
      });
    },
    [plot, dayWidth, offset, motionCount],
  );

  return { live, drawn, isMoving, showDay };
}
