import { useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';

import { clamp } from '../domain/viewport';

export const MAX_FONT_SCALE = 1.6;

const ROW_HEIGHT = 44;
const NAME_WIDTH_FRACTION = 0.35;
const MAX_NAME_WIDTH = 200;

export interface ChartSize {
  nameWidth: number;
  plotWidth: number;
  height: number;
  rowHeight: number;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** The window's size stands in until the chart is measured. */
export function useChartSize(): ChartSize {
  const dimensions = useWindowDimensions();
  const [size, setSize] = useState<{ width: number; height: number }>();
  const { width, height } = size ?? dimensions;
  const nameWidth = Math.round(
    Math.min(width * NAME_WIDTH_FRACTION, MAX_NAME_WIDTH),
  );
  return {
    nameWidth,
    plotWidth: width - nameWidth,
    height,
    rowHeight: Math.round(
      ROW_HEIGHT * clamp(dimensions.fontScale, 1, MAX_FONT_SCALE),
    ),
    onLayout: ({ nativeEvent: { layout } }) => {
      // A hidden tab measures 0.
      if (layout.width > 0) {
        setSize({ width: layout.width, height: layout.height });
      }
    },
  };
}
