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

/** Returns how many of the ascending `values` are at most `limit`. */
function countAtMost(values: number[], limit: number): number {
  let low = 0;
  let high = values.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (values[middle]! <= limit) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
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
  const gapStarts = gaps.map(gap => gap.start);
  const resumeIndexes = gaps.map(gap => gap.end - gap.skippedCount);

  function toAbsoluteIndex(date: string): number {
    const ordinal = toOrdinal(toDayNumber(date));
    const gap = gaps[countAtMost(gapStarts, ordinal) - 1];
    return gap ? Math.max(ordinal, gap.end) - gap.skippedCount : ordinal;
  }

  const origin = toAbsoluteIndex(startDate);
  // Linked tasks start and finish on the same few days.
  const dateByIndex = new Map<number, string>();

  function calculateDate(index: number): string {
    const absoluteIndex = origin + index;
    const gap = gaps[countAtMost(resumeIndexes, absoluteIndex) - 1];
    return fromDayNumber(fromOrdinal(absoluteIndex + (gap?.skippedCount ?? 0)));
  }

  return {
    toIndex: date => toAbsoluteIndex(date) - origin,
    toDate(index) {
      let date = dateByIndex.get(index);
      if (date === undefined) {
        date = calculateDate(index);
        dateByIndex.set(index, date);
      }
      return date;
    },
  };
}
