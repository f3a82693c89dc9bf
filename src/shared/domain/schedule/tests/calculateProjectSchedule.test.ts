import {
  buildSchedule,
  buildTask,
  DONE,
  HANDOVER,
  PROJECT,
} from './scheduleFixtures';

const HARI_RAYA = { date: '2027-03-10', name: 'Hari Raya Puasa' };
const TASKS = [
  HANDOVER,
  buildTask('b', 6, { predecessorIds: ['a'], isMilestone: true }),
  buildTask('a', 6),
];

test('tasks are in schedule order, with Handover last', () => {
  const { tasks } = buildSchedule(TASKS);

  expect(tasks.map(task => task.id)).toEqual(['a', 'b', 'handover']);
});

test('tasks that start together follow their order field', () => {
  const { tasks } = buildSchedule([
    buildTask('a', 1, { order: 2 }),
    buildTask('b', 1, { order: 1 }),
  ]);

  expect(tasks.map(task => task.id)).toEqual(['b', 'a']);
});

test('stored derived fields are ignored', () => {
  const { tasks } = buildSchedule([
    buildTask('a', 1, { earlyStart: '2020-01-01', critical: false }),
  ]);

  expect(tasks).toMatchObject([{ earlyStart: '2027-03-01', critical: true }]);
});

test('a project without tasks ends on its start date', () => {
  expect(buildSchedule([], { today: '2027-04-01' })).toMatchObject({
    handoverDate: '2027-03-01',
    lateDayCount: 0,
    percentComplete: 0,
    status: 'planning',
  });
});

test('only approved change orders move Handover', () => {
  const schedule = buildSchedule(TASKS, {
    changeOrders: [
      { status: 'approved', daysDelta: 3 },
      { status: 'proposed', daysDelta: 10 },
      { status: 'rejected', daysDelta: 20 },
    ],
  });

  expect(schedule).toMatchObject({
    handoverDate: '2027-03-18',
    handoverLag: {
      dayCount: 3,
      startDate: '2027-03-15',
      endDate: '2027-03-17',
    },
  });
});

test.each([
  { shouldSkipPublicHolidays: false, expected: '2027-03-15' },
  { shouldSkipPublicHolidays: true, expected: '2027-03-16' },
])(
  'Handover is $expected when shouldSkipPublicHolidays is $shouldSkipPublicHolidays',
  ({ shouldSkipPublicHolidays, expected }) => {
    const schedule = buildSchedule(TASKS, {
      project: { ...PROJECT, shouldSkipPublicHolidays },
      publicHolidays: [HARI_RAYA],
    });

    expect(schedule.handoverDate).toBe(expected);
  },
);

test('a no-work period moves Handover', () => {
  const noWorkPeriods = [
    { name: 'Break', startDate: '2027-03-05', endDate: '2027-03-08' },
  ];

  const schedule = buildSchedule(TASKS, {
    project: { ...PROJECT, noWorkPeriods },
  });

  expect(schedule.handoverDate).toBe('2027-03-18');
});

test('holidays lists those inside the schedule that are not Sundays', () => {
  const schedule = buildSchedule(TASKS, {
    publicHolidays: [
      { date: '2027-02-06', name: 'Before' },
      { date: '2027-03-07', name: 'Sunday' },
      HARI_RAYA,
      { date: '2027-03-26', name: 'After' },
    ],
  });

  expect(schedule.holidays).toEqual([HARI_RAYA]);
});

test('the next milestone is the first to finish', () => {
  expect(buildSchedule(TASKS).nextMilestone?.id).toBe('b');
});

test('a done milestone is not the next one', () => {
  const tasks = [buildTask('a', 2, { isMilestone: true, ...DONE }), HANDOVER];

  expect(buildSchedule(tasks).nextMilestone?.id).toBe('handover');
});

test('this week has the open tasks that start by Sunday', () => {
  const { thisWeekTasks } = buildSchedule(TASKS, { today: '2027-03-03' });

  expect(thisWeekTasks.map(task => task.id)).toEqual(['a']);
});

test('weeks are counted from Monday to Sunday', () => {
  expect(buildSchedule(TASKS, { today: '2027-03-08' })).toMatchObject({
    weekNumber: 2,
    weekCount: 3,
  });
});

test("on a Sunday, this week's tasks are those of the coming week", () => {
  const schedule = buildSchedule([buildTask('a', 2)], { today: '2027-02-28' });

  expect(schedule.thisWeekTasks).toMatchObject([{ id: 'a' }]);
});

test('a project that is handed over has no next milestone, although one is open', () => {
  const tasks = [
    buildTask('a', 2, { isMilestone: true }),
    { ...HANDOVER, status: 'done' as const, percentDone: 100 },
  ];

  expect(buildSchedule(tasks)).toMatchObject({
    isHandedOver: true,
    nextMilestone: null,
  });
});
