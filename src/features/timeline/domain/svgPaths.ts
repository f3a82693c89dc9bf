import type { Arrow } from './chartLayout';
import { ARROWHEAD_LENGTH, type Point } from './routeArrow';
import { clamp, type Extent } from './viewport';

/** Keeps the end of a clipped shape, such as a rounded corner, out of sight. */
const CLIP_MARGIN = 24;
const ARROWHEAD_HALF_WIDTH = 3.25;

function formatPoint({ x, y }: Point): string {
  return `${Math.round(x * 10) / 10} ${y}`;
}

/** Limits `x` to the drawn extent, so that no shape grows with the project. */
export function clipX(x: number, extent: Extent): number {
  return clamp(x, extent.left - CLIP_MARGIN, extent.right + CLIP_MARGIN);
}

function isOverlapping(first: Extent, second: Extent): boolean {
  return first.left < second.right && first.right > second.left;
}

export function getDiamondPath(x: number, y: number, radius: number): string {
  return `M${x} ${y - radius}l${radius} ${radius}l${-radius} ${radius}l${-radius} ${-radius}Z`;
}

/** One path for full-height columns, however many there are. */
export function getColumnsPath(
  columns: readonly Extent[],
  top: number,
  bottom: number,
): string {
  return columns
    .map(({ left, right }) => `M${left} ${top}H${right}V${bottom}H${left}Z`)
    .join('');
}

function getArrowheadPath(points: readonly Point[]): string {
  const tip = points.at(-1)!;
  const isPointingDown = points.at(-2)!.y < tip.y;
  const corners = isPointingDown
    ? `l${-ARROWHEAD_HALF_WIDTH} ${-ARROWHEAD_LENGTH}h${2 * ARROWHEAD_HALF_WIDTH}`
    : `l${-ARROWHEAD_LENGTH} ${-ARROWHEAD_HALF_WIDTH}v${2 * ARROWHEAD_HALF_WIDTH}`;
  return `M${formatPoint(tip)}${corners}Z`;
}

/** Joins `arrows` into two paths, so the element count is independent of theirs. */
export function getArrowPaths(
  arrows: readonly Arrow[],
  extent: Extent,
): { lines: string; heads: string } {
  let lines = '';
  let heads = '';
  for (const { points } of arrows) {
    const xs = points.map(point => point.x);
    const bounds = { left: Math.min(...xs) - 1, right: Math.max(...xs) + 1 };
    if (isOverlapping(bounds, extent)) {
      const clipped = points.map(({ x, y }) => ({ x: clipX(x, extent), y }));
      lines += `M${clipped.map(formatPoint).join('L')}`;
      heads += getArrowheadPath(clipped);
    }
  }
  return { lines, heads };
}
