/**
 * A calendar date is a `yyyy-MM-dd` string with no time zone. Two of them
 * compare chronologically with `<` and `>`.
 */
import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import { DATE_PATTERN } from './dayNumber';

/** Both dates are inclusive. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

export function isCalendarDate(text: string): boolean {
  return DATE_PATTERN.test(text) && isValid(parseISO(text));
}

/** Returns the date of a `Date` or an epoch time in the device's time zone. */
export function toCalendarDate(instant: Date | number): string {
  return formatISO(instant, { representation: 'date' });
}

/** Returns the start of `date` in the device's time zone, for a date picker. */
export function toLocalDate(date: string): Date {
  return parseISO(date);
}

export function addCalendarDays(date: string, dayCount: number): string {
  return toCalendarDate(addDays(toLocalDate(date), dayCount));
}

/** Returns the Monday-to-Sunday week that contains `date`. */
export function getWeek(date: string): DateRange {
  const startDate = toCalendarDate(startOfISOWeek(toLocalDate(date)));
  return { startDate, endDate: addCalendarDays(startDate, 6) };
}
