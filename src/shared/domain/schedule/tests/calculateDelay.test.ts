import {
  buildSchedule,
  buildTask,
  DONE,
  HANDOVER,
  PROJECT,
} from './scheduleFixtures';
import type { Task } from '../../../api/records';

const HALF_DONE = { status: 'in_progress', percentDone: 50 } as const;

/** Planned: a is 1–6 March, b is 8–13 March, Handover is 15 March. */
function buildChain(a: Partial<Task> = {}, b: Partial<Task> = {}): Task[] {
  return [
    buildTask('a', 6, a),
    buildTask('b', 6, { predecessorIds: ['a'], ...b }),
    HANDOVER,
  ];
}

test('a project that has not reached its start date is on time', () => {
  expect(buildSchedule(buildChain())).toMatchObject({
    lateDayCount: 0,
    causingTask: null,
    projectedHandoverDate: '2027-03-15',
  });
});

test('a task that is half done at its midpoint is on time', () => {
  const schedule = buildSchedule(buildChain(HALF_DONE), {
    today: '2027-03-04',
  });

  expect(schedule.lateDayCount).toBe(0);
});

describe('a task that is half done 6 working days after its midpoint', () => {
  const input = { today: '2027-03-11' };
  const schedule = buildSchedule(buildChain(HALF_DONE), input);

  test('makes Handover 6 days late', () => {
    expect(schedule).toMatchObject({
      lateDayCount: 6,
      projectedHandoverDate: '2027-03-22',
    });
  });

  test('is the cause', () => {
    expect(schedule.causingTask?.id).toBe('a');
  });

  test('is overdue', () => {
    expect(schedule.tasks.filter(task => task.isOverdue)).toMatchObject([
      { id: 'a' },
    ]);
  });

  test("moves its successor's projected finish but not its planned finish", () => {
    expect(schedule.taskById.get('b')).toMatchObject({
      earlyFinish: '2027-03-13',
      projectedFinish: '2027-03-20',
    });
  });

  test.each([
    { daysDelta: 4, lateDayCount: 2, projectedHandoverDate: '2027-03-22' },
    { daysDelta: 6, lateDayCount: 0, projectedHandoverDate: '2027-03-22' },
    { daysDelta: 8, lateDayCount: 0, projectedHandoverDate: '2027-03-24' },
  ])(
    'is $lateDayCount days late with $daysDelta approved days',
    ({ daysDelta, ...expected }) => {
      expect(
        buildSchedule(buildChain(HALF_DONE), {
          ...input,
          changeOrders: [{ status: 'approved', daysDelta }],
        }),
      ).toMatchObject(expected);
    },
  );

  test('skips a no-work period in the projection', () => {
    const noWorkPeriods = [
      { name: 'Break', startDate: '2027-03-16', endDate: '2027-03-17' },
    ];

    expect(
      buildSchedule(buildChain(HALF_DONE), {
        ...input,
        project: { ...PROJECT, noWorkPeriods },
      }),
    ).toMatchObject({ lateDayCount: 6, projectedHandoverDate: '2027-03-24' });
  });
});

test('an overdue task within its slack does not delay Handover', () => {
  const tasks = [
    ...buildChain(DONE),
    buildTask('short', 2, { status: 'blocked' }),
  ];

  const schedule = buildSchedule(tasks, { today: '2027-03-08' });

  expect(schedule.taskById.get('short')?.isOverdue).toBe(true);
  expect(schedule.lateDayCount).toBe(0);
});

test('a task that has used up its slack becomes the cause', () => {
  const tasks = [...buildChain(DONE, HALF_DONE), buildTask('short', 5)];

  expect(buildSchedule(tasks, { today: '2027-03-11' })).toMatchObject({
    lateDayCount: 2,
    causingTask: { id: 'short' },
  });
});

test('a task in progress with no percent keeps pace until its planned finish', () => {
  const schedule = buildSchedule(buildChain({ status: 'in_progress' }), {
    today: '2027-03-06',
  });

  expect(schedule.lateDayCount).toBe(0);
});

test('finishing early does not bring the projection forward', () => {
  const schedule = buildSchedule(buildChain(DONE), { today: '2027-03-02' });

  expect(schedule.taskById.get('b')?.projectedFinish).toBe('2027-03-13');
});

test('a completed project is never late', () => {
  const tasks = buildChain().map(task => ({ ...task, ...DONE }));

  expect(buildSchedule(tasks, { today: '2027-09-01' }).lateDayCount).toBe(0);
});
