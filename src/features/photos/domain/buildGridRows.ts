import type { PhotoItem } from './photoItem';
import { getTakenDate } from './takenAt';
import {
  addCalendarDays,
  getWeek,
} from '../../../shared/domain/calendar/calendarDate';
import { formatShortDateRange } from '../../../shared/domain/calendar/formatDate';

export const COLUMN_COUNT = 3;

export type GridRow =
  | { type: 'heading'; key: string; title: string }
  | { type: 'photos'; key: string; photos: PhotoItem[] };

function formatWeek(startDate: string, today: string): string {
  const thisWeek = getWeek(today).startDate;
  if (startDate === thisWeek) {
    return 'This week';
  }
  return startDate === addCalendarDays(thisWeek, -7)
    ? 'Last week'
    : formatShortDateRange(startDate, addCalendarDays(startDate, 6), today);
}

/** Groups `photos`, which are sorted newest first, into rows under a heading for each week. */
export function buildGridRows(
  photos: readonly PhotoItem[],
  today: string,
): GridRow[] {
  const rows: GridRow[] = [];
  let currentWeek: string | undefined;
  for (const photo of photos) {
    const week = getWeek(getTakenDate(photo)).startDate;
    if (week !== currentWeek) {
      currentWeek = week;
      rows.push({ type: 'heading', key: week, title: formatWeek(week, today) });
    }
    const lastRow = rows.at(-1);
    if (lastRow?.type === 'photos' && lastRow.photos.length < COLUMN_COUNT) {
      lastRow.photos.push(photo);
    } else {
      rows.push({ type: 'photos', key: photo.id, photos: [photo] });
    }
  }
  return rows;
}
