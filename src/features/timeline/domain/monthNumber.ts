import { format } from 'date-fns/format';

import { MILLISECONDS_PER_DAY } from '../../../shared/domain/calendar/dayNumber';

const FIRST_YEAR = 1970;

/** Returns the number of months from January 1970 to the month of `dayNumber`. */
export function getMonthNumber(dayNumber: number): number {
  'worklet';
  const date = new Date(dayNumber * MILLISECONDS_PER_DAY);
  return (date.getUTCFullYear() - FIRST_YEAR) * 12 + date.getUTCMonth();
}

export function formatMonthNumber(monthNumber: number): string {
  return format(new Date(FIRST_YEAR, monthNumber), 'MMM yyyy');
}
