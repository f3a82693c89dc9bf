import type { ReactElement } from 'react';
import { Path, Rect, type RectProps } from 'react-native-svg';

import type { ThemeColors } from '../../../shared/ui/theme/colors';
import {
  BAR_HEIGHT,
  DIAMOND_RADIUS,
  type RowShape,
} from '../domain/chartLayout';
import { clipX, getDiamondPath } from '../domain/svgPaths';
import { clamp, type Extent } from '../domain/viewport';

const CORNER_RADIUS = 5;
const TAIL_HEIGHT = 6;

interface SpanProps extends Omit<RectProps, 'x' | 'y' | 'width' | 'height'> {
  span: Extent;
  extent: Extent;
  middleY: number;
  height?: number;
}

function Span({
  span,
  extent,
  middleY,
  height = BAR_HEIGHT,
  ...rectProps
}: SpanProps): ReactElement | null {
  const x = clipX(span.left, extent);
  const width = clipX(span.right, extent) - x;
  if (width <= 0) {
    return null;
  }
  const radius = Math.min(CORNER_RADIUS, width / 2, height / 2);
  return (
    <Rect
      x={x}
      y={middleY - height / 2}
      width={width}
      height={height}
      rx={radius}
      {...rectProps}
    />
  );
}

/** A diamond on a bar is smaller, so that a short bar stays visible. */
function getDiamondRadius(bar: Extent | null): number {
  return bar ? clamp((bar.right - bar.left) / 2, 5, 7) : DIAMOND_RADIUS;
}

interface TaskBarProps {
  shape: RowShape;
  dayWidth: number;
  extent: Extent;
  colors: ThemeColors;
}

/** The slack or the projected overrun after a bar. Arrows are drawn over it. */
export function TaskTail({
  shape: { row, middleY, diamondX },
  dayWidth,
  extent,
  colors,
}: TaskBarProps): ReactElement | null {
  const isOverrun = row.overrunEndDay > row.endDay;
  const endDay = isOverrun ? row.overrunEndDay : row.slackEndDay;
  if (endDay === row.endDay) {
    return null;
  }
  const left = diamondX ?? row.endDay * dayWidth - TAIL_HEIGHT / 2;
  return (
    <Span
      testID={isOverrun ? 'overrun' : 'slack'}
      span={{ left, right: endDay * dayWidth }}
      extent={extent}
      middleY={middleY}
      height={TAIL_HEIGHT}
      fill={isOverrun ? colors.chartYellow : colors.primarySoft}
      fillOpacity={isOverrun ? 1 : 0.55}
    />
  );
}

export function TaskBar({
  shape: { row, middleY, bar, diamondX, lag },
  extent,
  colors,
}: TaskBarProps): ReactElement {
  const { critical: isCritical, percentDone, id } = row.task;
  const color = isCritical ? colors.destructive : colors.primaryText;
  const position = { extent, middleY };
  return (
    <>
      {lag ? (
        <Span
          testID="handover-lag"
          span={lag}
          {...position}
          fill={colors.warningTint}
          stroke={colors.warning}
          strokeDasharray="3 2"
        />
      ) : null}
      {bar ? (
        <Span
          testID={`bar-${id}`}
          span={bar}
          {...position}
          fill={isCritical ? colors.destructiveSoft : colors.primarySoft}
          stroke={color}
        />
      ) : null}
      {bar && percentDone > 0 ? (
        <Span
          span={{
            left: bar.left,
            right: bar.left + ((bar.right - bar.left) * percentDone) / 100,
          }}
          {...position}
          fill={color}
        />
      ) : null}
      {diamondX !== null && clipX(diamondX, extent) === diamondX ? (
        <Path
          testID={`diamond-${id}`}
          d={getDiamondPath(diamondX, middleY, getDiamondRadius(bar))}
          fill={colors.foreground}
          stroke={colors.card}
          strokeLinejoin="round"
        />
      ) : null}
    </>
  );
}
