/** Horizontal zoom and scroll, in points. The worklets also run on the UI thread. */
import type { DaySpan } from './chartModel';

/** The space before the first day and after the last. */
export const PLOT_PADDING = 14;
const MAX_DAY_WIDTH = 40;
/** From this day width, the axis labels every day. */
export const DAY_TICK_WIDTH = 19;
/** From this day width, the axis labels Mondays. */
export const WEEK_TICK_WIDTH = 1.5;

const MIN_DAY_WIDTH = 0.1;
const WEEKS_DAY_WIDTH = 4;
/** The drawing may stretch by this factor during a pinch before a redraw. */
const MAX_STRETCH = 1.35;
/** In plot widths: the drawing extends this far on each side of the viewport. */
const OVERSCAN = 1;
/** In plot widths: the part of the overscan that may be used before a redraw. */
const REDRAW_DISTANCE = 0.6;

export type ZoomLevel = 'weeks' | 'days';

export interface Viewport {
  dayWidth: number;
  /** The x of the plot's left edge, where day 0 starts at x = 0. */
  offset: number;
}

export interface Plot {
  width: number;
  dayCount: number;
}

export interface Extent {
  left: number;
  right: number;
}

export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** The zoom at which the whole project fits, which is also the lower limit. */
export function getFittedDayWidth(plot: Plot): number {
  'worklet';
  const dayWidth = (plot.width - 2 * PLOT_PADDING) / plot.dayCount;
  return clamp(dayWidth, MIN_DAY_WIDTH, DAY_TICK_WIDTH - 1);
}

export function getOffsetLimits(
  dayWidth: number,
  plot: Plot,
): [number, number] {
  'worklet';
  const maxOffset = plot.dayCount * dayWidth + PLOT_PADDING - plot.width;
  return [-PLOT_PADDING, Math.max(maxOffset, -PLOT_PADDING)];
}

/** Returns the permitted viewport nearest to one that shows `day` at `plotX`. */
export function getViewportAt(
  day: number,
  plotX: number,
  requestedDayWidth: number,
  plot: Plot,
): Viewport {
  'worklet';
  const dayWidth = clamp(
    requestedDayWidth,
    getFittedDayWidth(plot),
    MAX_DAY_WIDTH,
  );
  const limits = getOffsetLimits(dayWidth, plot);
  return {
    dayWidth,
    offset: clamp(day * dayWidth - plotX, limits[0], limits[1]),
  };
}

export function getDayAt(plotX: number, viewport: Viewport): number {
  'worklet';
  return (viewport.offset + plotX) / viewport.dayWidth;
}

/** True when the drawing made for `drawn` is too stretched or too short for `live`. */
export function shouldRedraw(
  drawn: Viewport,
  live: Viewport,
  plotWidth: number,
): boolean {
  'worklet';
  const stretch = live.dayWidth / drawn.dayWidth;
  const margin = REDRAW_DISTANCE * plotWidth;
  return (
    stretch > MAX_STRETCH ||
    stretch < 1 / MAX_STRETCH ||
    live.offset / stretch < drawn.offset - margin ||
    (live.offset + plotWidth) / stretch > drawn.offset + plotWidth + margin
  );
}

/** The part of the chart that is drawn: at most three plot widths. */
export function getDrawnExtent(viewport: Viewport, plot: Plot): Extent {
  const [minOffset, maxOffset] = getOffsetLimits(viewport.dayWidth, plot);
  const overscan = OVERSCAN * plot.width;
  return {
    left: Math.floor(Math.max(viewport.offset - overscan, minOffset)),
    right: Math.ceil(
      Math.min(viewport.offset + overscan, maxOffset) + plot.width,
    ),
  };
}

export function getZoomLevel(dayWidth: number): ZoomLevel {
  return dayWidth >= DAY_TICK_WIDTH ? 'days' : 'weeks';
}

/** "Weeks" fits the project, unless it is too long to show weeks when fitted. */
export function getLevelDayWidth(level: ZoomLevel, plot: Plot): number {
  if (level === 'days') {
    return MAX_DAY_WIDTH;
  }
  const fittedDayWidth = getFittedDayWidth(plot);
  return fittedDayWidth >= WEEK_TICK_WIDTH ? fittedDayWidth : WEEKS_DAY_WIDTH;
}

/** Returns the side of the plot beyond which all of `span` lies, if any. */
export function getOffscreenSide(
  span: DaySpan,
  viewport: Viewport,
  plotWidth: number,
): 'left' | 'right' | null {
  if (span.endDay <= getDayAt(0, viewport)) {
    return 'left';
  }
  return span.startDay >= getDayAt(plotWidth, viewport) ? 'right' : null;
}

/** The day that a zoom button shows: today if the visible rows span it, else their start. */
export function getFocusDay(
  visibleRows: readonly DaySpan[],
  todayDay: number,
): number {
  const startDay = visibleRows[0]?.startDay ?? 0;
  const isTodayInside =
    todayDay >= startDay && visibleRows.some(row => row.endDay > todayDay);
  return isTodayInside ? todayDay : startDay;
}
