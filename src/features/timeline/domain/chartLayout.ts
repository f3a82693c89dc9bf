import type { ChartLink, ChartModel, ChartRow } from './chartModel';
import { type Box, type Point, routeArrow } from './routeArrow';
import type { Extent } from './viewport';

export const BAR_HEIGHT = 18;
export const DIAMOND_RADIUS = BAR_HEIGHT / 2;

const MIN_BAR_WIDTH = 6;
/** The distance from a row's edge at which an arrow runs sideways. */
const GUTTER_INSET = 4;

export interface RowShape {
  row: ChartRow;
  middleY: number;
  /** Null for a one-day milestone, which is only a diamond. */
  bar: Extent | null;
  /** The centre of a milestone's diamond. */
  diamondX: number | null;
  lag: Extent | null;
  /** Encloses the bar, the diamond and the lag. */
  box: Box;
}

export interface Arrow {
  points: Point[];
  isCritical: boolean;
}

/** A chart's geometry at one zoom. Day 0 starts at x = 0, and row 0 at y = 0. */
export interface ChartLayout {
  dayWidth: number;
  rowHeight: number;
  shapes: RowShape[];
  /** Returns the arrows that touch the rows from `firstIndex` to `lastIndex`. */
  listArrows(firstIndex: number, lastIndex: number): Arrow[];
}

function toExtent(startDay: number, endDay: number, dayWidth: number): Extent {
  const left = startDay * dayWidth;
  return { left, right: Math.max(endDay * dayWidth, left + MIN_BAR_WIDTH) };
}

function layOutRow(row: ChartRow, middleY: number, dayWidth: number): RowShape {
  const { task, startDay, endDay } = row;
  const isMilestone = task.isMilestone || task.isHandover;
  const diamondX = isMilestone ? (endDay - 0.5) * dayWidth : null;
  const bar =
    isMilestone && task.durationDays === 1
      ? null
      : toExtent(startDay, endDay, dayWidth);
  const lag = row.lag && toExtent(row.lag.startDay, row.lag.endDay, dayWidth);
  const diamond =
    diamondX === null
      ? null
      : { left: diamondX - DIAMOND_RADIUS, right: diamondX + DIAMOND_RADIUS };
  const parts = [bar, lag, diamond].filter(part => part !== null);
  const left = Math.min(...parts.map(part => part.left));
  const box = {
    left,
    right: Math.max(...parts.map(part => part.right)),
    top: middleY - BAR_HEIGHT / 2,
    bottom: middleY + BAR_HEIGHT / 2,
    isPointed: left === diamond?.left,
  };
  return { row, middleY, bar, diamondX, lag, box };
}

/** Arrows are routed on first use: a large chart shows few of them at a time. */
export function createChartLayout(
  model: Pick<ChartModel, 'rows' | 'links'>,
  dayWidth: number,
  rowHeight: number,
): ChartLayout {
  const shapes = model.rows.map((row, index) =>
    layOutRow(row, (index + 0.5) * rowHeight, dayWidth),
  );
  const boxes = shapes.map(shape => shape.box);
  const gutter = (rowHeight - BAR_HEIGHT) / 2 - GUTTER_INSET;
  const arrowByLink = new Map<ChartLink, Arrow>();

  function getArrow(link: ChartLink): Arrow {
    const { fromIndex, toIndex, isCritical } = link;
    const arrow = arrowByLink.get(link) ?? {
      isCritical,
      points: routeArrow(
        boxes[fromIndex]!,
        boxes[toIndex]!,
        boxes.slice(fromIndex + 1, toIndex),
        gutter,
      ),
    };
    arrowByLink.set(link, arrow);
    return arrow;
  }

  return {
    dayWidth,
    rowHeight,
    shapes,
    listArrows: (firstIndex, lastIndex) =>
      model.links
        .filter(
          link => link.fromIndex <= lastIndex && link.toIndex >= firstIndex,
        )
        .map(getArrow),
  };
}
