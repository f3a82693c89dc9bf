import { type ReactElement, type ReactNode, useMemo } from 'react';
import { ScrollView, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { AXIS_HEIGHT, ChartBackdrop } from './ChartBackdrop';
import { ChartRows } from './ChartRows';
import { CurrentMonth } from './CurrentMonth';
import { PlotLayer } from './PlotLayer';
import { SegmentedControl } from '../../../shared/ui/SegmentedControl';
import { listMountedBands } from '../domain/bands';
import type { ChartModel } from '../domain/chartModel';
import {
  getDrawnExtent,
  getFocusDay,
  getLevelDayWidth,
  getZoomLevel,
  type ZoomLevel,
} from '../domain/viewport';
import { useChartGestures } from '../hooks/useChartGestures';
import { useChartSize } from '../hooks/useChartSize';
import { useChartViewport } from '../hooks/useChartViewport';
import { useRowScroll } from '../hooks/useRowScroll';

const ZOOM_OPTIONS = [
  { value: 'weeks', label: 'Weeks' },
  { value: 'days', label: 'Days' },
] as const;

interface GanttChartProps {
  model: ChartModel;
  today: string;
  /** Shown beside the zoom buttons. */
  summary: ReactNode;
  /** Shown between the zoom buttons and the chart. */
  notices: ReactNode;
  onTaskPress: (taskId: string) => void;
}

/**
 * Rows scroll in a native scroll view, under the axis. Dates scroll and zoom by
 * gestures, beside the names.
 */
export function GanttChart({
  model,
  today,
  summary,
  notices,
  onTaskPress,
}: GanttChartProps): ReactElement {
  const size = useChartSize();
  const { nameWidth, plotWidth, rowHeight, height } = size;
  const plot = useMemo(
    () => ({ width: plotWidth, dayCount: model.dayCount }),
    [plotWidth, model.dayCount],
  );
  const viewport = useChartViewport(plot);
  const { live, drawn } = viewport;
  const { chartGesture, scrollGesture, isPinching } = useChartGestures(
    live,
    plot,
    nameWidth,
  );
  const extent = useMemo(() => getDrawnExtent(drawn, plot), [drawn, plot]);

  const { topBandIndex, getTopRowIndex, scrollProps } = useRowScroll(
    model.rows,
    rowHeight,
  );
  const viewportRowCount = Math.ceil((height - AXIS_HEIGHT) / rowHeight);

  function zoomTo(level: ZoomLevel): void {
    const topIndex = getTopRowIndex();
    const visibleRows = model.rows.slice(topIndex, topIndex + viewportRowCount);
    viewport.showDay(
      getFocusDay(visibleRows, model.todayDay),
      getLevelDayWidth(level, plot),
    );
  }

  return (
    <>
      <View className="flex-row items-center gap-3 px-4 pb-3">
        <View className="flex-1">{summary}</View>
        <View className="w-[136px]">
          <SegmentedControl
            label="Zoom"
            options={ZOOM_OPTIONS}
            value={getZoomLevel(drawn.dayWidth)}
            onChange={zoomTo}
          />
        </View>
      </View>
      {notices}
      <GestureDetector gesture={chartGesture} touchAction="pan-y">
        <View
          testID="gantt-chart"
          collapsable={false}
          onLayout={size.onLayout}
          className="flex-1 border-t border-border bg-card"
        >
          <PlotLayer
            live={live}
            drawnDayWidth={drawn.dayWidth}
            left={nameWidth}
          >
            <ChartBackdrop
              model={model}
              dayWidth={drawn.dayWidth}
              extent={extent}
              height={height}
            />
          </PlotLayer>
          <View
            className="absolute bottom-0 top-0 w-px bg-border"
            style={{ left: nameWidth - 1 }}
          />
          <View
            className="justify-center border-b border-border pl-4"
            style={{ height: AXIS_HEIGHT }}
          >
            <CurrentMonth live={live} originDayNumber={model.originDayNumber} />
          </View>
          <GestureDetector gesture={scrollGesture} touchAction="pan-y">
            <ScrollView
              testID="chart-rows"
              scrollEnabled={!isPinching}
              {...scrollProps}
            >
              <ChartRows
                model={model}
                bandIndexes={listMountedBands(
                  topBandIndex,
                  model.rows.length,
                  viewportRowCount,
                )}
                size={size}
                viewport={viewport}
                extent={extent}
                today={today}
                onTaskPress={onTaskPress}
              />
            </ScrollView>
          </GestureDetector>
        </View>
      </GestureDetector>
    </>
  );
}
