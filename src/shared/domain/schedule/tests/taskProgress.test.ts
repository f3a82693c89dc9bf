import {
  applyPercentDone,
  applyStatus,
  calculatePercentComplete,
  getProjectStatus,
} from '../taskProgress';

test.each([
  ['in_progress', 40, 'done', 100],
  ['in_progress', 40, 'not_started', 0],
  ['in_progress', 40, 'blocked', 40],
  ['done', 100, 'in_progress', 90],
] as const)(
  '%s at %i%% set to %s is at %i%%',
  (status, percentDone, nextStatus, expected) => {
    expect(applyStatus({ status, percentDone }, nextStatus)).toEqual({
      status: nextStatus,
      percentDone: expected,
    });
  },
);

test.each([
  ['not_started', 0, 5, 'in_progress'],
  ['blocked', 20, 50, 'blocked'],
  ['blocked', 20, 100, 'done'],
  ['done', 100, 95, 'in_progress'],
] as const)(
  '%s at %i%% set to %i%% is %s',
  (status, percentDone, nextPercent, expected) => {
    expect(applyPercentDone({ status, percentDone }, nextPercent)).toEqual({
      status: expected,
      percentDone: nextPercent,
    });
  },
);

test('percent complete is weighted by duration', () => {
  const tasks = [
    { durationDays: 2, percentDone: 100 },
    { durationDays: 8, percentDone: 25 },
  ];

  expect(calculatePercentComplete(tasks)).toBe(40);
});

test('percent complete does not round up to 100', () => {
  const tasks = [
    { durationDays: 120, percentDone: 100 },
    { durationDays: 1, percentDone: 90 },
  ];

  expect(calculatePercentComplete(tasks)).toBe(99);
});

test.each([
  [['not_started', 'not_started'], 'planning'],
  [['done', 'not_started'], 'in_progress'],
  [['done', 'done'], 'completed'],
] as const)('a project with tasks %j is %s', (statuses, expected) => {
  expect(getProjectStatus(statuses.map(status => ({ status })))).toBe(expected);
});
