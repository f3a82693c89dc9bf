import type { DateRange } from './calendarDate';
import { fromDayNumber, toDayNumber } from './dayNumber';

/** Maps between calendar dates and consecutive indexes of working days. */
export interface WorkingCalendar {
  /** Returns the index of the first working day on or after `date`. */
  toIndex(date: string): number;
  toDate(index: number): string;
}

/** Consecutive non-working days as ordinals; `end` is exclusive. */
interface Gap {
  start: number;
  end: number;
  /** The total length of this gap and all earlier gaps. */
  skippedCount: number;
}

const FIRST_MONDAY = toDayNumber('1970-01-05');

/** An ordinal numbers Mondays to Saturdays. A Sunday takes the next Monday's. */
function toOrdinal(dayNumber: number): number {
  const offset = dayNumber - FIRST_MONDAY;
  return offset - Math.floor(offset / 7);
}

function fromOrdinal(ordinal: number): number {
  return FIRST_MONDAY + ordinal + Math.floor(ordinal / 6);
}

function mergeGaps(periods: readonly DateRange[]): Gap[] {
  const ranges = periods
    .map(period => ({
      start: toOrdinal(toDayNumber(period.startDate)),
      end: toOrdinal(toDayNumber(period.endDate) + 1),
    }))
    .filter(range => range.start < range.end)
    .sort((first, second) => first.start - second.start);

  const gaps: Gap[] = [];
  for (const { start, end } of ranges) {
    const previous = gaps.at(-1);
    if (!previous || start > previous.end) {
      const skippedCount = (previous?.skippedCount ?? 0) + end - start;
      gaps.push({ start, end, skippedCount });
    } else if (end > previous.end) {
      previous.skippedCount += end - previous.end;
      previous.end = end;
    }
  }
  return gaps;
}

/** Binary search: `predicate` must hold for a prefix of `gaps` only. */
function findLastGap(
  gaps: Gap[],
  predicate: (gap: Gap) => boolean,
): Gap | undefined {
  let low = 0;
  let high = gaps.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (predicate(gaps[middle]!)) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return gaps[low - 1];
}

/**
 * Index 0 is the first working day on or after `startDate`. Sundays and
 * `nonWorkingPeriods` are skipped. No operation iterates over days.
 */
export function createWorkingCalendar(
  startDate: string,
  nonWorkingPeriods: readonly DateRange[],
): WorkingCalendar {
  const gaps = mergeGaps(nonWorkingPeriods);

  function toAbsoluteIndex(date: string): number {
    const ordinal = toOrdinal(toDayNumber(date));
    const gap = findLastGap(gaps, ({ start }) => start <= ordinal);
    return gap ? Math.max(ordinal, gap.end) - gap.skippedCount : ordinal;
  }

  const origin = toAbsoluteIndex(startDate);
  // Linked tasks start and finish on the same few days.
  const dateByIndex = new Map<number, string>();

  function calculateDate(index: number): string {
    const absoluteIndex = origin + index;
    const gap = findLastGap(
      gaps,
      ({ end, skippedCount }) => end - skippedCount <= absoluteIndex,
    );
    return fromDayNumber(fromOrdinal(absoluteIndex + (gap?.skippedCount ?? 0)));
  }

  return {
    toIndex: date => toAbsoluteIndex(date) - origin,
    toDate(index) {
      const date = dateByIndex.get(index) ?? calculateDate(index);
      dateByIndex.set(index, date);
      return date;
    },
  };
}
