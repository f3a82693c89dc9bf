import {
  type ReactElement,
  useCallback,
  useEffect,
  useMemo,
  useRef,
} from 'react';
import { View } from 'react-native';

import { ChartBand } from './ChartBand';
import { JumpButton } from './JumpButton';
import { PlotLayer } from './PlotLayer';
import { TaskLane } from './TaskLane';
import { ROWS_PER_BAND } from '../domain/bands';
import { createChartLayout } from '../domain/chartLayout';
import type { ChartModel } from '../domain/chartModel';
import { type Extent, getOffscreenSide } from '../domain/viewport';
import type { ChartSize } from '../hooks/useChartSize';
import type { ChartViewport } from '../hooks/useChartViewport';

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
  // A ref keeps the handler stable, so that no lane renders during a gesture.
  const isMovingRef = useRef(isMoving);
  useEffect(() => {
    isMovingRef.current = isMoving;
  }, [isMoving]);
  const handleLanePress = useCallback(
    (taskId: string) => {
      // The release that ends a drag is not a tap.
      if (!isMovingRef.current) {
        onTaskPress(taskId);
      }
    },
    [onTaskPress],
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
    <View
      style={{
        height: model.rows.length * rowHeight,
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
      {/* Takes the touch that stops a fling, which must not open a task. */}
      {isMoving ? (
        <View collapsable={false} className="absolute inset-0" />
      ) : null}
    </View>
  );
}
