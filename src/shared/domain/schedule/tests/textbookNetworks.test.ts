import { calculateSchedule } from '../calculateSchedule';

type Row = [id: string, durationDays: number, predecessors: string];

/** Networks of the kind that teach the method. The expected values are independent of the scheduler. */
const NETWORKS: {
  name: string;
  rows: Row[];
  totalDayCount: number;
  slackDays: number[];
}[] = [
  {
    name: 'a building with 14 activities and two end activities',
    rows: [
      ['A', 2, ''],
      ['B', 4, 'A'],
      ['C', 10, 'B'],
      ['D', 6, 'C'],
      ['E', 4, 'C'],
      ['F', 5, 'E'],
      ['G', 7, 'D'],
      ['H', 9, 'EG'],
      ['I', 7, 'C'],
      ['J', 8, 'FI'],
      ['K', 4, 'J'],
      ['L', 5, 'J'],
      ['M', 2, 'H'],
      ['N', 6, 'KL'],
    ],
    totalDayCount: 44,
    slackDays: [0, 0, 0, 4, 0, 0, 4, 4, 2, 0, 1, 0, 4, 0],
  },
  {
    name: 'two start activities that merge twice',
    rows: [
      ['A', 2, ''],
      ['B', 3, ''],
      ['C', 2, 'A'],
      ['D', 4, 'AB'],
      ['E', 4, 'C'],
      ['F', 3, 'C'],
      ['G', 5, 'DE'],
      ['H', 2, 'FG'],
    ],
    totalDayCount: 15,
    slackDays: [0, 1, 0, 1, 0, 6, 0, 0],
  },
  {
    name: 'two critical paths, one through a dummy activity of no duration',
    rows: [
      ['A', 4, ''],
      ['B', 4, ''],
      ['C', 0, 'A'],
      ['D', 3, 'BC'],
      ['E', 1, 'A'],
    ],
    totalDayCount: 7,
    slackDays: [0, 0, 0, 0, 2],
  },
];

describe.each(NETWORKS)('$name', ({ rows, totalDayCount, slackDays }) => {
  const schedule = calculateSchedule({
    startDate: '2027-03-01',
    tasks: rows.map(([id, durationDays, predecessors]) => ({
      id,
      durationDays,
      predecessorIds: [...predecessors],
    })),
  });

  test(`lasts ${totalDayCount} working days`, () => {
    expect(schedule.totalDayCount).toBe(totalDayCount);
  });

  test('has the expected slack on every activity', () => {
    expect(schedule.tasks.map(task => task.slackDays)).toEqual(slackDays);
  });
});
