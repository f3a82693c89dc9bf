import fc from 'fast-check';

import { addCalendarDays } from '../../calendar/calendarDate';
import { calculateSchedule, type ScheduleInput } from '../calculateSchedule';
import { simulateSchedule } from './simulateSchedule';

const dateArbitrary = fc
  .nat(45)
  .map(offset => addCalendarDays('2028-02-10', offset));

const periodArbitrary = fc
  .tuple(dateArbitrary, fc.nat(9))
  .map(([startDate, dayCount]) => ({
    startDate,
    endDate: addCalendarDays(startDate, dayCount),
  }));

const taskArbitrary = fc.record({
  durationDays: fc.integer({ min: 1, max: 8 }),
  linkIndexes: fc.uniqueArray(fc.nat(8), { maxLength: 4 }),
  earliestStartDate: fc.oneof(
    { arbitrary: fc.constant(null), weight: 3 },
    { arbitrary: dateArbitrary, weight: 1 },
  ),
});

function createInputArbitrary(
  isLinkAllowed: (index: number, linkIndex: number) => boolean,
): fc.Arbitrary<ScheduleInput> {
  const tasksArbitrary = fc
    .tuple(
      fc.array(taskArbitrary, { minLength: 1, maxLength: 9 }),
      fc.boolean(),
    )
    .map(([tasks, hasHandover]) =>
      tasks.map(({ linkIndexes, ...task }, index) => ({
        ...task,
        id: `task-${index}`,
        isHandover: hasHandover && index === tasks.length - 1,
        predecessorIds: linkIndexes
          .filter(linkIndex => isLinkAllowed(index, linkIndex))
          .map(linkIndex => `task-${linkIndex}`),
      })),
    )
    .chain(tasks => fc.shuffledSubarray(tasks, { minLength: tasks.length }));
  return fc.record({
    startDate: dateArbitrary,
    tasks: tasksArbitrary,
    handoverLagDays: fc.nat(4),
    nonWorkingDates: fc.array(dateArbitrary, { maxLength: 6 }),
    nonWorkingPeriods: fc.array(periodArbitrary, { maxLength: 3 }),
  });
}

const acyclicInputArbitrary = createInputArbitrary(
  (index, linkIndex) => linkIndex < index,
);
const cyclicInputArbitrary = createInputArbitrary(() => true);

test('dates and slack equal those of a day-by-day simulation', () => {
  fc.assert(
    fc.property(acyclicInputArbitrary, input => {
      expect(calculateSchedule(input).tasks).toMatchObject(
        simulateSchedule(input),
      );
    }),
    { numRuns: 200 },
  );
});

test('the schedule of a graph with cycles does not depend on input order', () => {
  fc.assert(
    fc.property(cyclicInputArbitrary, input => {
      const reversedTasks = [...input.tasks].reverse().map(task => ({
        ...task,
        predecessorIds: [...task.predecessorIds].reverse(),
      }));

      const reversed = calculateSchedule({ ...input, tasks: reversedTasks });

      expect(reversed.tasks.reverse()).toEqual(calculateSchedule(input).tasks);
    }),
  );
});

test('a graph with cycles is scheduled as the graph without its ignored links', () => {
  fc.assert(
    fc.property(cyclicInputArbitrary, input => {
      const { tasks, graph } = calculateSchedule(input);
      const acyclicTasks = input.tasks.map(task => ({
        ...task,
        predecessorIds: task.predecessorIds.filter(
          id =>
            !input.tasks.some(other => other.id === id && other.isHandover) &&
            !graph.ignoredLinks.some(
              link => link.taskId === task.id && link.predecessorId === id,
            ),
        ),
      }));

      expect(tasks).toMatchObject(
        simulateSchedule({ ...input, tasks: acyclicTasks }),
      );
    }),
    { numRuns: 50 },
  );
});
