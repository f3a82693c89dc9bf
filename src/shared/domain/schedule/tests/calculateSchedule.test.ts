import {
  calculateSchedule,
  type ScheduleInput,
  type ScheduleInputTask,
  type TaskTiming,
} from '../calculateSchedule';
import { wouldCreateCycle } from '../taskGraph';

const HANDOVER = { ...buildTask('handover', 1), isHandover: true };

function buildTask(
  id: string,
  durationDays: number,
  ...predecessorIds: string[]
): ScheduleInputTask {
  return { id, durationDays, predecessorIds };
}

function calculateTimings(
  tasks: ScheduleInputTask[],
  options: Partial<ScheduleInput> = {},
): Record<string, TaskTiming> {
  const input = { startDate: '2027-03-01', tasks, ...options };
  return Object.fromEntries(
    calculateSchedule(input).tasks.map(timing => [timing.id, timing]),
  );
}

describe('working days', () => {
  test('a task that ends on Saturday is followed on Monday', () => {
    expect(
      calculateTimings([buildTask('a', 6), buildTask('b', 1, 'a')]),
    ).toMatchObject({
      a: { earlyFinish: '2027-03-06' },
      b: { earlyStart: '2027-03-08' },
    });
  });

  test('a Sunday start date starts work on Monday', () => {
    const { a } = calculateTimings([buildTask('a', 1)], {
      startDate: '2027-03-07',
    });

    expect(a?.earlyStart).toBe('2027-03-08');
  });

  test('a non-working date inside a task moves its finish', () => {
    const { a } = calculateTimings([buildTask('a', 3)], {
      nonWorkingDates: ['2027-03-02'],
    });

    expect(a?.earlyFinish).toBe('2027-03-04');
  });

  test('a start date inside a no-work period starts work after it', () => {
    const { a } = calculateTimings([buildTask('a', 1)], {
      nonWorkingPeriods: [{ startDate: '2027-02-20', endDate: '2027-03-06' }],
    });

    expect(a?.earlyStart).toBe('2027-03-08');
  });

  test('an invalid start date is an error that names it', () => {
    expect(() => calculateTimings([], { startDate: '1 March' })).toThrow(
      'received "1 March"',
    );
  });
});

describe('critical path', () => {
  test('of two unlinked tasks, only the longer is critical', () => {
    expect(
      calculateTimings([buildTask('a', 10), buildTask('b', 2)]),
    ).toMatchObject({
      a: { slackDays: 0, critical: true },
      b: { slackDays: 8, critical: false, lateFinish: '2027-03-11' },
    });
  });

  test('"start no earlier than" gives slack to the predecessor', () => {
    const tasks = [
      buildTask('a', 2),
      { ...buildTask('b', 2, 'a'), earliestStartDate: '2027-03-08' },
    ];

    expect(calculateTimings(tasks)).toMatchObject({
      a: { slackDays: 4 },
      b: { earlyStart: '2027-03-08', critical: true },
    });
  });

  test('a chain of 50,000 tasks in reverse order is scheduled', () => {
    const tasks = Array.from({ length: 50_000 }, (_, index) =>
      buildTask(`${index}`, 1, `${index + 1}`),
    );

    const schedule = calculateSchedule({ startDate: '2027-03-01', tasks });

    expect(schedule.totalDayCount).toBe(50_000);
  });
});

describe('Handover', () => {
  test('follows every task without a link', () => {
    const { handover } = calculateTimings([HANDOVER, buildTask('a', 59)]);

    expect(handover?.earlyStart).toBe('2027-05-08');
  });

  test('moves from Sat 8 May to Wed 12 May with 3 days of lag', () => {
    expect(
      calculateTimings([buildTask('a', 59), HANDOVER], { handoverLagDays: 3 }),
    ).toMatchObject({
      a: { critical: true },
      handover: { earlyFinish: '2027-05-12' },
    });
  });

  test('counts as no predecessor', () => {
    const { a } = calculateTimings([buildTask('a', 2, 'handover'), HANDOVER]);

    expect(a?.earlyStart).toBe('2027-03-01');
  });
});

describe('links', () => {
  const cycle = [
    buildTask('a', 1, 'c'),
    buildTask('b', 2, 'a'),
    buildTask('c', 3, 'b'),
  ];

  test('a link to a deleted task counts as none', () => {
    const { a } = calculateTimings([buildTask('a', 2, 'deleted')]);

    expect(a?.earlyStart).toBe('2027-03-01');
  });

  test('one link of a cycle is ignored and reported', () => {
    const { graph } = calculateSchedule({
      startDate: '2027-03-01',
      tasks: cycle,
    });

    expect(graph.ignoredLinks).toEqual([{ taskId: 'b', predecessorId: 'a' }]);
  });

  test.each([
    { predecessorId: 'a', expected: true },
    { predecessorId: 'c', expected: true },
    { predecessorId: 'd', expected: false },
  ])(
    'a after $predecessorId would create a cycle: $expected',
    ({ predecessorId, expected }) => {
      const tasks = [buildTask('a', 1), ...cycle.slice(1), buildTask('d', 1)];

      expect(wouldCreateCycle(tasks, 'a', [predecessorId])).toBe(expected);
    },
  );
});
