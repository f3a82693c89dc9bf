import { buildModel } from './buildModel';
import { buildHandover } from '../../../../test/buildTaskNetwork';
import { buildTask } from '../../../../test/factories';

const LONG = buildTask({ durationDays: 8, order: 0 });
const SHORT = buildTask({ durationDays: 2, order: 1 });
const TASKS = [LONG, SHORT, buildHandover()];

test('a bar spans the Sunday inside its task', () => {
  expect(buildModel(TASKS).rows[0]).toMatchObject({ startDay: 0, endDay: 9 });
});

test('slack extends to the late finish', () => {
  expect(buildModel(TASKS).rows[1]).toMatchObject({
    endDay: 2,
    slackEndDay: 9,
  });
});

test('an overdue task shows its overrun in place of its slack', () => {
  const { rows } = buildModel(TASKS, { today: '2027-03-04' });

  expect(rows[1]).toMatchObject({ slackEndDay: 2, overrunEndDay: 5 });
});

test('only the last task to finish is linked to Handover', () => {
  expect(buildModel(TASKS).links).toEqual([
    { fromIndex: 0, toIndex: 2, isCritical: true },
  ]);
});

test('a link between critical tasks is not critical when it has spare days', () => {
  const middle = buildTask({ predecessorIds: [SHORT.id] });
  const last = buildTask({ predecessorIds: [middle.id, SHORT.id] });

  expect(buildModel([SHORT, middle, last]).links).toContainEqual({
    fromIndex: 0,
    toIndex: 2,
    isCritical: false,
  });
});

test('the ignored link of a cycle is not drawn', () => {
  const { links } = buildModel([
    { ...LONG, predecessorIds: [SHORT.id] },
    { ...SHORT, predecessorIds: [LONG.id] },
  ]);

  expect(links).toEqual([{ fromIndex: 0, toIndex: 1, isCritical: true }]);
});

test('approved days lie between the work and Handover', () => {
  const { rows } = buildModel(TASKS, {
    changeOrders: [{ status: 'approved', daysDelta: 3 }],
  });

  expect(rows[2]).toMatchObject({
    lag: { startDay: 9, endDay: 12, dayCount: 3 },
    startDay: 12,
  });
});

test('the chart extends to a late projected handover', () => {
  expect(buildModel(TASKS, { today: '2027-04-05' }).dayCount).toBe(45);
});
