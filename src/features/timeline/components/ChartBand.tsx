import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { PlotSvg } from './PlotSvg';
import { TaskBar, TaskTail } from './TaskBar';
import { useThemeColors } from '../../../shared/ui/theme/useThemeColors';
import { ROWS_PER_BAND } from '../domain/bands';
import type { Arrow, ChartLayout } from '../domain/chartLayout';
import { getArrowPaths } from '../domain/svgPaths';
import type { Extent } from '../domain/viewport';

interface ArrowsProps {
  arrows: Arrow[];
  extent: Extent;
  color: string;
}

function Arrows({ arrows, extent, color }: ArrowsProps): ReactElement | null {
  const { lines, heads } = getArrowPaths(arrows, extent);
  return lines ? (
    <>
      <Path
        d={lines}
        fill="none"
        stroke={color}
        strokeWidth={1.25}
        strokeLinejoin="round"
      />
      <Path d={heads} fill={color} />
    </>
  ) : null;
}

interface ChartBandProps {
  bandIndex: number;
  layout: ChartLayout;
  extent: Extent;
}

/** The bars and arrows of one band of rows. */
export const ChartBand = memo(function ChartBand({
  bandIndex,
  layout,
  extent,
}: ChartBandProps): ReactElement {
  const colors = useThemeColors();
  const { dayWidth, rowHeight } = layout;
  const firstIndex = bandIndex * ROWS_PER_BAND;
  const shapes = layout.shapes.slice(firstIndex, firstIndex + ROWS_PER_BAND);
  const arrows = layout.listArrows(firstIndex, firstIndex + shapes.length - 1);
  const barProps = { dayWidth, extent, colors };

  return (
    <PlotSvg
      extent={extent}
      top={firstIndex * rowHeight}
      height={shapes.length * rowHeight}
    >
      {shapes.map(shape => (
        <TaskTail key={shape.row.task.id} shape={shape} {...barProps} />
      ))}
      <Arrows
        arrows={arrows.filter(arrow => !arrow.isCritical)}
        extent={extent}
        color={colors.control}
      />
      <Arrows
        arrows={arrows.filter(arrow => arrow.isCritical)}
        extent={extent}
        color={colors.destructive}
      />
      {shapes.map(shape => (
        <TaskBar key={shape.row.task.id} shape={shape} {...barProps} />
      ))}
    </PlotSvg>
  );
});
