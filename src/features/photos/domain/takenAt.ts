import { setHours } from 'date-fns/setHours';

import {
  toCalendarDate,
  toLocalDate,
} from '../../../shared/domain/calendar/calendarDate';

export function getTakenDate({ takenAt }: { takenAt: string }): string {
  return toCalendarDate(Date.parse(takenAt));
}

/**
 * Returns `now` for today's date, and otherwise noon, which is the same date in most time zones.
 * `batchIndex` keeps photos that are added together in their order, since newer ones come first.
 */
export function createTakenAt(
  date: string,
  now: number,
  batchIndex = 0,
): string {
  const time =
    date === toCalendarDate(now)
      ? now
      : setHours(toLocalDate(date), 12).getTime();
  return new Date(time - batchIndex).toISOString();
}
