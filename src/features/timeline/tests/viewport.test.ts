import fc from 'fast-check';

import { listMountedBands } from '../domain/bands';
import {
  getDayAt,
  getDrawnExtent,
  getFittedDayWidth,
  getFocusDay,
  getLevelDayWidth,
  getOffscreenSide,
  getViewportAt,
  shouldRedraw,
} from '../domain/viewport';

const PLOT = { width: 268, dayCount: 60 };
const LONGEST_PLOT = { width: 268, dayCount: 70_000 };

describe('zoom', () => {
  test('the fitted zoom shows every day between the paddings', () => {
    expect(getFittedDayWidth(PLOT)).toBe(4);
  });

  test('zooming keeps the day under the fingers', () => {
    expect(getDayAt(100, getViewportAt(30, 100, 12, PLOT))).toBe(30);
  });

  test('zooming out stops at the fitted view', () => {
    expect(getViewportAt(30, 100, 0.5, PLOT)).toEqual({
      dayWidth: 4,
      offset: -14,
    });
  });

  test('zooming in stops at 40 points a day', () => {
    expect(getViewportAt(30, 100, 500, PLOT).dayWidth).toBe(40);
  });

  test('scrolling stops at the last day', () => {
    expect(getViewportAt(999, 0, 10, PLOT).offset).toBe(346);
  });

  test('Weeks shows weeks for a project too long to fit as weeks', () => {
    expect(getLevelDayWidth('weeks', LONGEST_PLOT)).toBe(4);
  });

  test.each([
    { todayDay: 12, expected: 12 },
    { todayDay: 3, expected: 10 },
    { todayDay: 40, expected: 10 },
  ])(
    'a zoom button focuses day $expected when today is day $todayDay',
    ({ todayDay, expected }) => {
      expect(getFocusDay([{ startDay: 10, endDay: 20 }], todayDay)).toBe(
        expected,
      );
    },
  );
});

describe('the drawn extent', () => {
  test('is three plot widths in the middle of the longest project', () => {
    const viewport = { dayWidth: 40, offset: 1_000_000 };

    expect(getDrawnExtent(viewport, LONGEST_PLOT)).toEqual({
      left: 999_732,
      right: 1_000_536,
    });
  });

  test('is one plot width when the project is fitted', () => {
    expect(getDrawnExtent({ dayWidth: 4, offset: -14 }, PLOT)).toEqual({
      left: -14,
      right: 254,
    });
  });

  test('covers the plot for as long as no redraw is due', () => {
    const drawn = { dayWidth: 10, offset: 5000 };
    const extent = getDrawnExtent(drawn, LONGEST_PLOT);
    fc.assert(
      fc.property(
        fc.integer({ min: 470, max: 530 }),
        fc.double({ min: 6, max: 15, noNaN: true }),
        (day, dayWidth) => {
          const live = getViewportAt(day, 0, dayWidth, LONGEST_PLOT);
          fc.pre(!shouldRedraw(drawn, live, PLOT.width));

          expect(getDayAt(0, live) * 10).toBeGreaterThan(extent.left);
          expect(getDayAt(PLOT.width, live) * 10).toBeLessThan(extent.right);
        },
      ),
    );
  });

  test('is not redrawn for a short scroll', () => {
    const drawn = { dayWidth: 10, offset: 500 };

    expect(shouldRedraw(drawn, { ...drawn, offset: 600 }, PLOT.width)).toBe(
      false,
    );
  });
});

test.each([
  { startDay: 0, endDay: 10, expected: 'left' },
  { startDay: 0, endDay: 11, expected: null },
  { startDay: 30, endDay: 31, expected: 'right' },
])(
  'days $startDay to $endDay are off the $expected side of days 10 to 30',
  ({ expected, ...span }) => {
    expect(getOffscreenSide(span, { dayWidth: 10, offset: 100 }, 200)).toBe(
      expected,
    );
  },
);

describe('mounted bands', () => {
  test('cover the viewport and one band on each side', () => {
    expect(listMountedBands(40, 500, 10)).toEqual([39, 40, 41, 42, 43]);
  });

  test('are the last ones when rows were deleted under the scroll position', () => {
    expect(listMountedBands(40, 13, 10)).toEqual([1, 2]);
  });
});
