import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import type { Extent } from '../domain/viewport';

interface PlotSvgProps {
  extent: Extent;
  top: number;
  height: number;
  children: ReactNode;
}

/** An Svg over one rectangle of the chart. Its children use chart coordinates. */
export function PlotSvg({
  extent: { left, right },
  top,
  height,
  children,
}: PlotSvgProps): ReactElement {
  const width = right - left;
  return (
    <View className="absolute" style={{ left, top }}>
      <Svg
        testID="chart-svg"
        width={width}
        height={height}
        viewBox={`${left} ${top} ${width} ${height}`}
      >
        {children}
      </Svg>
    </View>
  );
}
