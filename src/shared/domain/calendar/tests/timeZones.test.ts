/** @jest-environment ./test/timeZoneEnvironment.js */
import { calculateSchedule } from '../../schedule/calculateSchedule';
import {
  addCalendarDays,
  getWeek,
  toCalendarDate,
  toLocalDate,
} from '../calendarDate';
import { countDaysBetween } from '../dayNumber';
import { formatDate } from '../formatDate';

declare function setTimeZone(timeZone: string): void;

describe.each([
  { timeZone: 'Asia/Singapore', offset: -480, localDate: '2027-03-02' },
  { timeZone: 'America/New_York', offset: 300, localDate: '2027-03-01' },
])('in $timeZone', ({ timeZone, offset, localDate }) => {
  beforeAll(() => setTimeZone(timeZone));

  test('Date uses the offset of the time zone', () => {
    expect(new Date(2027, 2, 1).getTimezoneOffset()).toBe(offset);
  });

  test("today is the device's date", () => {
    expect(toCalendarDate(Date.UTC(2027, 2, 1, 20))).toBe(localDate);
  });

  test.each([0, 23])('1 March picked at hour %i stays 1 March', hour => {
    expect(toCalendarDate(new Date(2027, 2, 1, hour, 30))).toBe('2027-03-01');
  });

  test('a stored date opens the picker on the same day', () => {
    expect(toLocalDate('2027-03-01')).toEqual(new Date(2027, 2, 1));
  });

  test('a stored date is shown as the same day', () => {
    expect(formatDate('2027-03-01', '2027-01-10')).toBe('Mon 1 Mar');
  });

  test('adding days crosses the end of daylight saving', () => {
    expect(addCalendarDays('2027-11-06', 2)).toBe('2027-11-08');
  });

  test('counting days crosses the start of daylight saving', () => {
    expect(countDaysBetween('2027-03-13', '2027-03-15')).toBe(2);
  });

  test('a Sunday belongs to the week of the Monday before it', () => {
    expect(getWeek('2027-03-14')).toEqual({
      startDate: '2027-03-08',
      endDate: '2027-03-14',
    });
  });

  test('a schedule across the start of daylight saving keeps its dates', () => {
    const { tasks } = calculateSchedule({
      startDate: '2027-03-01',
      tasks: [
        { id: 'a', durationDays: 12, predecessorIds: [] },
        { id: 'b', durationDays: 2, predecessorIds: ['a'] },
      ],
    });

    expect(tasks).toMatchObject([
      { earlyStart: '2027-03-01', earlyFinish: '2027-03-13' },
      { earlyStart: '2027-03-15', earlyFinish: '2027-03-16' },
    ]);
  });
});
