import fc from 'fast-check';

import { toDayNumber } from '../../../shared/domain/calendar/dayNumber';
import { type AxisLabel, buildAxis } from '../domain/axis';
import type { Extent } from '../domain/viewport';

const MODEL = {
  originDayNumber: toDayNumber('2027-03-01'),
  dayCount: 4000,
  todayDay: -10,
};
const EXTENT = { left: -14, right: 160 };

const listTexts = (labels: AxisLabel[]) => labels.map(label => label.text);

function hasOverlap(extents: Extent[]): boolean {
  return [...extents]
    .sort((first, second) => first.left - second.left)
    .some(
      (extent, index, all) => index > 0 && extent.left < all[index - 1]!.right,
    );
}

test.each([
  { dayWidth: 40, expected: ['M 1', 'T 2', 'W 3', 'T 4'] },
  { dayWidth: 4, expected: ['1', '8', '15', '22', '29', '5'] },
  { dayWidth: 2, expected: ['1', '15', '29', '12', '26', '10'] },
  { dayWidth: 1, expected: ['Mar', 'Apr', 'May', 'Jun', 'Jul'] },
  { dayWidth: 0.4, expected: ['Apr', 'Jul', 'Oct', 'Jan'] },
])('the labels at $dayWidth points a day', ({ dayWidth, expected }) => {
  expect(listTexts(buildAxis(MODEL, dayWidth, EXTENT).lowerLabels)).toEqual(
    expected,
  );
});

test('weeks are labelled on Mondays when the project starts on a Wednesday', () => {
  const model = { ...MODEL, originDayNumber: toDayNumber('2027-03-03') };

  expect(buildAxis(model, 4, EXTENT).lowerLabels.slice(0, 2)).toMatchObject([
    { text: '1', day: -2 },
    { text: '8', day: 5 },
  ]);
});

test('months are named above the weeks', () => {
  expect(listTexts(buildAxis(MODEL, 4, EXTENT).upperLabels)).toEqual([
    'Mar',
    'Apr',
  ]);
});

test('Sundays are shaded', () => {
  expect(buildAxis(MODEL, 10, EXTENT).sundayXs).toEqual([-10, 60, 130]);
});

test('the today line is in the middle of its day', () => {
  expect(buildAxis({ ...MODEL, todayDay: 7 }, 10, EXTENT).today?.x).toBe(75);
});

test('there is no today line before the project starts', () => {
  expect(buildAxis(MODEL, 1, EXTENT).today).toBeNull();
});

test('labels never overlap, at any zoom and position', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 10, max: 4000 }).map(width => width / 100),
      fc.nat(3000),
      fc.nat(40),
      (dayWidth, firstDay, todayOffset) => {
        const left = firstDay * dayWidth;
        const model = { ...MODEL, todayDay: firstDay + todayOffset };

        const axis = buildAxis(model, dayWidth, { left, right: left + 800 });

        const todayLabels = axis.today ? [axis.today.label] : [];
        expect(hasOverlap(axis.upperLabels)).toBe(false);
        expect(hasOverlap([...axis.lowerLabels, ...todayLabels])).toBe(false);
      },
    ),
    { numRuns: 300 },
  );
});
