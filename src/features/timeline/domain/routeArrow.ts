import type { Extent } from './viewport';

export const ARROWHEAD_LENGTH = 4.5;

/** The distance that an arrow keeps from a bar that it passes. */
const CLEARANCE = 3;
/** The distance from a bar's corner at which an arrow leaves or enters it. */
const INSET = 5;
/** The room that a turn and an arrowhead need before a bar. */
const ENTRY_LENGTH = 8;

export interface Point {
  x: number;
  y: number;
}

/** The outline of a row's bar or diamond. */
export interface Box extends Extent {
  top: number;
  bottom: number;
  /** A diamond touches its top and bottom edges at the centre only. */
  isPointed: boolean;
}

/** Returns the nearest x from `startX` in `direction` that is clear of `obstacles`. */
function findChannelX(
  obstacles: readonly Extent[],
  startX: number,
  direction: 'left' | 'right',
): number {
  // Rows are ordered by start, so in this order one pass usually suffices.
  const ordered = direction === 'left' ? [...obstacles].reverse() : obstacles;
  let x = startX;
  let previousX: number;
  do {
    previousX = x;
    for (const { left, right } of ordered) {
      if (x > left - CLEARANCE && x < right + CLEARANCE) {
        x = direction === 'left' ? left - CLEARANCE : right + CLEARANCE;
      }
    }
  } while (x !== previousX);
  return x;
}

function getInset(box: Box): number {
  const halfWidth = (box.right - box.left) / 2;
  return box.isPointed ? halfWidth : Math.min(INSET, halfWidth);
}

function getMiddleY(box: Box): number {
  return (box.top + box.bottom) / 2;
}

/** True when a vertical line at `x` meets the flat part or the tip of `box`. */
function isOverBox(x: number, box: Box): boolean {
  const inset = box.isPointed ? getInset(box) : Math.min(2, getInset(box));
  return x >= box.left + inset - 0.01 && x <= box.right - inset + 0.01;
}

function routeExit(from: Box, channelX: number, gutter: number): Point[] {
  if (isOverBox(channelX, from)) {
    return [{ x: channelX, y: from.bottom }];
  }
  if (channelX > from.right) {
    const y = getMiddleY(from);
    return [
      { x: from.right, y },
      { x: channelX, y },
    ];
  }
  const x = from.right - getInset(from);
  const y = from.bottom + gutter;
  return [
    { x, y: from.bottom },
    { x, y },
    { x: channelX, y },
  ];
}

function routeEntry(to: Box, channelX: number, gutter: number): Point[] {
  if (
    isOverBox(channelX, to) &&
    channelX <= to.left + getInset(to) + ENTRY_LENGTH
  ) {
    return [{ x: channelX, y: to.top }];
  }
  if (channelX <= to.left - ENTRY_LENGTH) {
    const y = getMiddleY(to);
    return [
      { x: channelX, y },
      { x: to.left, y },
    ];
  }
  const x = to.left + getInset(to);
  const y = to.top - gutter;
  return [
    { x: channelX, y },
    { x, y },
    { x, y: to.top },
  ];
}

/**
 * Returns the corners of an arrow from the end of `from` to the start of `to`.
 * It descends in one channel that is clear of `obstacles`, the boxes of the rows
 * between the two. `gutter` is the distance from a box to its row's edge.
 */
export function routeArrow(
  from: Box,
  to: Box,
  obstacles: readonly Extent[],
  gutter: number,
): Point[] {
  const exitX = from.right - getInset(from);
  const entryX = to.left + getInset(to);
  const sideEntryX = to.left - ENTRY_LENGTH;
  const leftChannelX = findChannelX(
    obstacles,
    Math.min(exitX, sideEntryX),
    'left',
  );
  const rightChannelX = findChannelX(obstacles, entryX, 'right');

  const isLeftChannelDirect = isOverBox(leftChannelX, from);
  const isLeftChannelShorter = exitX - leftChannelX < rightChannelX - entryX;
  const channelX =
    isLeftChannelDirect || isLeftChannelShorter ? leftChannelX : rightChannelX;
  return [
    ...routeExit(from, channelX, gutter),
    ...routeEntry(to, channelX, gutter),
  ];
}
