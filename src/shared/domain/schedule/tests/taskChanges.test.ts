import { applyTaskChanges, planTaskDeletion } from '../taskChanges';
import { buildSchedule, buildTask, HANDOVER } from './scheduleFixtures';

const A = buildTask('a', 3);
const B = buildTask('b', 4, { predecessorIds: ['a'] });

test('deleting the middle of a chain starts the last task after the first', () => {
  const tasks = [A, B, buildTask('c', 2, { predecessorIds: ['b'] })];

  const remaining = applyTaskChanges(tasks, planTaskDeletion(tasks, 'b'));

  expect(buildSchedule(remaining).taskById.get('c')?.earlyStart).toBe(
    '2027-03-04',
  );
});

test('deleting a task adds no link that another link implies', () => {
  const tasks = [
    A,
    B,
    buildTask('c', 1, { predecessorIds: ['a'] }),
    buildTask('d', 1, { predecessorIds: ['b', 'c'] }),
  ];

  expect(planTaskDeletion(tasks, 'b').relinked).toEqual([
    { id: 'd', predecessorIds: ['c'] },
  ]);
});

test('deleting one task of a cycle does not link the other to itself', () => {
  const tasks = [{ ...A, predecessorIds: ['b'] }, B];

  expect(planTaskDeletion(tasks, 'b').relinked).toEqual([
    { id: 'a', predecessorIds: [] },
  ]);
});

test('Handover cannot be deleted', () => {
  expect(() => planTaskDeletion([HANDOVER], 'handover')).toThrow(
    'cannot be deleted',
  );
});
