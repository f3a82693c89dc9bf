import fc from 'fast-check';

import { buildModel } from './buildModel';
import { buildTaskNetwork } from '../../../../test/buildTaskNetwork';
import { createChartLayout } from '../domain/chartLayout';
import { type Box, type Point, routeArrow } from '../domain/routeArrow';
import { getArrowPaths } from '../domain/svgPaths';

const GUTTER = 10;

function buildBox(rowIndex: number, left: number, right: number): Box {
  const top = rowIndex * 50;
  return { left, right, top, bottom: top + 20, isPointed: false };
}

function isCrossing(start: Point, end: Point, box: Box): boolean {
  return (
    Math.max(start.x, end.x) > box.left &&
    Math.min(start.x, end.x) < box.right &&
    Math.max(start.y, end.y) > box.top &&
    Math.min(start.y, end.y) < box.bottom
  );
}

test('an arrow drops from a bar and turns into the next one', () => {
  expect(
    routeArrow(buildBox(0, 0, 40), buildBox(1, 40, 80), [], GUTTER),
  ).toEqual([
    { x: 32, y: 20 },
    { x: 32, y: 60 },
    { x: 40, y: 60 },
  ]);
});

test('an arrow passes the end of a parallel bar and enters from above', () => {
  const parallel = buildBox(1, 0, 60);

  expect(
    routeArrow(buildBox(0, 0, 40), buildBox(2, 60, 90), [parallel], GUTTER),
  ).toEqual([
    { x: 40, y: 10 },
    { x: 65, y: 10 },
    { x: 65, y: 100 },
  ]);
});

test('an arrow goes round the nearer end of a long parallel bar', () => {
  const parallel = buildBox(1, 0, 500);

  const points = routeArrow(
    buildBox(0, 0, 40),
    buildBox(2, 40, 90),
    [parallel],
    GUTTER,
  );

  expect(points.slice(-2)).toEqual([
    { x: -3, y: 110 },
    { x: 40, y: 110 },
  ]);
});

test('no arrow runs through a bar or a diamond, in any network at any zoom', () => {
  fc.assert(
    fc.property(
      fc.integer(),
      fc.integer({ min: 1, max: 400 }).map(width => width / 10),
      fc.array(fc.boolean(), { minLength: 25, maxLength: 25 }),
      (seed, dayWidth, milestoneFlags) => {
        const tasks = buildTaskNetwork({ taskCount: 25, seed }).map(
          (task, index) => ({ ...task, isMilestone: milestoneFlags[index]! }),
        );

        const layout = createChartLayout(buildModel(tasks), dayWidth, 44);

        const crossingArrows = layout
          .listArrows(0, 24)
          .filter(({ points }) =>
            points
              .slice(1)
              .some((end, index) =>
                layout.shapes.some(({ box }) =>
                  isCrossing(points[index]!, end, box),
                ),
              ),
          );
        expect(crossingArrows).toEqual([]);
      },
    ),
  );
});

test('an arrow outside the drawn extent is left out', () => {
  const points = routeArrow(
    buildBox(0, 0, 40),
    buildBox(1, 40, 80),
    [],
    GUTTER,
  );

  expect(
    getArrowPaths([{ points, isCritical: false }], { left: 500, right: 900 }),
  ).toEqual({ lines: '', heads: '' });
});
