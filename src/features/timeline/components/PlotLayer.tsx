import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { LiveViewport } from '../hooks/useChartViewport';

interface PlotLayerProps {
  live: LiveViewport;
  /** The day width at which `children` are drawn. */
  drawnDayWidth: number;
  left: number;
  children: ReactNode;
}

/**
 * Shows a drawing through the live viewport. The UI thread scales by the live
 * day width, and React divides by the drawn one in the same commit as the
 * drawing. The two threads therefore never need to change in the same frame.
 */
export function PlotLayer({
  live: { dayWidth, offset },
  drawnDayWidth,
  left,
  children,
}: PlotLayerProps): ReactElement {
  const liveStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -offset.get() }, { scaleX: dayWidth.get() }],
  }));
  return (
    <View aria-hidden style={[styles.clip, { left }]}>
      <Animated.View style={[styles.layer, liveStyle]}>
        <View
          style={[styles.layer, { transform: [{ scaleX: 1 / drawnDayWidth }] }]}
        >
          {children}
        </View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  layer: { flex: 1, transformOrigin: 'left' },
});
