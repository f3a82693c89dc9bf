import { type ReactElement, useCallback, useMemo } from 'react';
import { View } from 'react-native';

import { ROWS_PER_BAND } from '../domain/bands';
import { createChartLayout } from '../domain/chartLayout';
import type { ChartModel } from '../domain/chartModel';
import { type Extent, getOffscreenSide } from '../domain/viewport';
import type { ChartSize } from '../hooks/useChartSize';
import type { ChartViewport } from '../hooks/useChartViewport';
import { ChartBand } from './ChartBand';
import { JumpButton } from './JumpButton';
import { PlotLayer } from './PlotLayer';
import { TaskLane } from './TaskLane';

interface ChartRowsProps {
  model: ChartModel;
  /** The bands to mount. */
  bandIndexes: number[];
  size: ChartSize;
  viewport: ChartViewport;
  extent: Extent;
  today: string;
  onTaskPress: (taskId: string) => void;
}

/** The content of the vertical scroll view: as high as all rows, but mostly empty. */
export function ChartRows({
  model,
  bandIndexes,
  size: { nameWidth, plotWidth, rowHeight },
  viewport: { live, drawn, isMoving, showDay },
  extent,
  today,
  onTaskPress,
}: ChartRowsProps): ReactElement {
  const layout = useMemo(
    () => createChartLayout(model, drawn.dayWidth, rowHeight),
    [model, drawn.dayWidth, rowHeight],
  );
  const { motionCount } = live;
  const handleLanePress = useCallback(
    (taskId: string) => {
      // The release that ends a drag is not a tap.
      if (motionCount.get() === 0) {
        onTaskPress(taskId);
      }
    },
    [motionCount, onTaskPress],
  );
  const lanes = bandIndexes.flatMap(bandIndex => {
    const firstIndex = bandIndex * ROWS_PER_BAND;
    return model.rows
      .slice(firstIndex, firstIndex + ROWS_PER_BAND)
      .map((row, index) => ({
        row,
        top: (firstIndex + index) * rowHeight,
        height: rowHeight,
      }));
  });

  return (
    // A touch that stops a fling must not open a task.
    <View
      style={{
        height: model.rows.length * rowHeight,
        pointerEvents: isMoving ? 'none' : 'auto',
      }}
    >
      {lanes.map(lane => (
        <TaskLane
          key={lane.row.task.id}
          {...lane}
          nameWidth={nameWidth}
          today={today}
          onPress={handleLanePress}
        />
      ))}
      <PlotLayer live={live} drawnDayWidth={drawn.dayWidth} left={nameWidth}>
        {bandIndexes.map(bandIndex => (
          <ChartBand
            key={bandIndex}
            bandIndex={bandIndex}
            layout={layout}
            extent={extent}
          />
        ))}
      </PlotLayer>
      {lanes.map(lane => {
        const side = getOffscreenSide(lane.row, drawn, plotWidth);
        return side && !isMoving ? (
          <JumpButton
            key={lane.row.task.id}
            {...lane}
            side={side}
            plotLeft={nameWidth}
            onPress={showDay}
          />
        ) : null;
      })}
    </View>
  );
}
