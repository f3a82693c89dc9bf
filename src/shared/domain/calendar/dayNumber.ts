/**
 * A day number counts calendar days from 1970-01-01. The conversions use UTC,
 * so the device's time zone and daylight saving cannot affect them.
 */
export const MILLISECONDS_PER_DAY = 86_400_000;
const WEEKDAY_OF_DAY_ZERO = 3;
const TWO_DIGITS = Array.from({ length: 32 }, (_, value) =>
  String(value).padStart(2, '0'),
);

export const DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
export const DAYS_PER_WEEK = 7;
export const SUNDAY = 6;

export function toDayNumber(date: string): number {
  // Date.parse reads this form as UTC, and guesses at other forms.
  const time = DATE_PATTERN.test(date) ? Date.parse(date) : NaN;
  if (Number.isNaN(time)) {
    throw new RangeError(`date must be yyyy-MM-dd, received "${date}".`);
  }
  return time / MILLISECONDS_PER_DAY;
}

export function fromDayNumber(dayNumber: number): string {
  // toISOString also formats a time, and takes several times as long.
  const date = new Date(dayNumber * MILLISECONDS_PER_DAY);
  return `${date.getUTCFullYear()}-${TWO_DIGITS[date.getUTCMonth() + 1]}-${TWO_DIGITS[date.getUTCDate()]}`;
}

/** Returns 0 for Monday to 6 for Sunday. */
export function getWeekday(dayNumber: number): number {
  const remainder = (dayNumber + WEEKDAY_OF_DAY_ZERO) % DAYS_PER_WEEK;
  return (remainder + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}

/** The result is negative when `toDate` is before `fromDate`. */
export function countDaysBetween(fromDate: string, toDate: string): number {
  return toDayNumber(toDate) - toDayNumber(fromDate);
}
