import { isCalendarDate } from '../calendarDate';
import {
  formatDate,
  formatDateRange,
  formatDayCount,
  formatShortDateRange,
} from '../formatDate';

const TODAY = '2027-01-10';

test('a date in this year has no year', () => {
  expect(formatDate('2027-05-08', TODAY)).toBe('Sat 8 May');
});

test('a date in another year has its year', () => {
  expect(formatDate('2028-05-08', TODAY)).toBe('Mon 8 May 2028');
});

test('a range of one day is one date', () => {
  expect(formatDateRange('2027-05-08', '2027-05-08', TODAY)).toBe('Sat 8 May');
});

test.each([
  ['2027-03-01', '2027-05-08', '1 Mar – 8 May'],
  ['2027-03-01', '2027-03-06', '1–6 Mar'],
  ['2028-03-01', '2028-05-08', '1 Mar – 8 May 2028'],
  ['2026-12-01', '2027-02-08', '1 Dec 2026 – 8 Feb'],
])('the short range from %s to %s is "%s"', (startDate, endDate, expected) => {
  expect(formatShortDateRange(startDate, endDate, TODAY)).toBe(expected);
});

test('one day is singular', () => {
  expect(formatDayCount(1, 'working')).toBe('1 working day');
});

test.each(['2027-02-30', '2027-3-1', '2027-03-01T00:00', ''])(
  '"%s" is not a calendar date',
  text => {
    expect(isCalendarDate(text)).toBe(false);
  },
);
