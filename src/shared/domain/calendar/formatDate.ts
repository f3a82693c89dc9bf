import { format } from 'date-fns/format';

import { toLocalDate } from './calendarDate';

function isSameYear(date: string, otherDate: string): boolean {
  return date.slice(0, 4) === otherDate.slice(0, 4);
}

/** "8 May", or "8 May 2028" outside the year of `today`. */
export function formatShortDate(date: string, today: string): string {
  const pattern = isSameYear(date, today) ? 'd MMM' : 'd MMM yyyy';
  return format(toLocalDate(date), pattern);
}

/** "Sat 8 May", or "Mon 8 May 2028" outside the year of `today`. */
export function formatDate(date: string, today: string): string {
  return `${format(toLocalDate(date), 'EEE')} ${formatShortDate(date, today)}`;
}

/** "Mon 15 Mar – Sat 3 Apr", or one date when the two are equal. */
export function formatDateRange(
  startDate: string,
  endDate: string,
  today: string,
): string {
  return startDate === endDate
    ? formatDate(startDate, today)
    : `${formatDate(startDate, today)} – ${formatDate(endDate, today)}`;
}

/** "1 Mar – 8 May" or "1–6 Mar": a shared month or year appears at most once. */
export function formatShortDateRange(
  startDate: string,
  endDate: string,
  today: string,
): string {
  const endText = formatShortDate(endDate, today);
  if (startDate === endDate) {
    return endText;
  }
  if (startDate.slice(0, 7) === endDate.slice(0, 7)) {
    return `${format(toLocalDate(startDate), 'd')}–${endText}`;
  }
  const referenceDate = isSameYear(startDate, endDate) ? endDate : today;
  return `${formatShortDate(startDate, referenceDate)} – ${endText}`;
}

/** "March 2027". */
export function formatMonth(date: string): string {
  return format(toLocalDate(date), 'MMMM yyyy');
}

/** "1 day", "6 days"; with `adjective`, "6 working days". */
export function formatDayCount(dayCount: number, adjective?: string): string {
  const noun = dayCount === 1 ? 'day' : 'days';
  return adjective ? `${dayCount} ${adjective} ${noun}` : `${dayCount} ${noun}`;
}
