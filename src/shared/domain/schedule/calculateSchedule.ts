import {
  buildTaskGraph,
  type LinkedTask,
  type TaskGraph,
  type TaskNode,
} from './taskGraph';
import type { DateRange } from '../calendar/calendarDate';
import {
  createWorkingCalendar,
  type WorkingCalendar,
} from '../calendar/workingCalendar';

export interface ScheduleInputTask extends LinkedTask {
  durationDays: number;
  /** "Start no earlier than". */
  earliestStartDate?: string | null;
}

export interface ScheduleInput {
  startDate: string;
  tasks: readonly ScheduleInputTask[];
  /** Working days between the end of all other work and Handover. */
  handoverLagDays?: number;
  /** Skipped in addition to Sundays. */
  nonWorkingDates?: readonly string[];
  nonWorkingPeriods?: readonly DateRange[];
}

/** Finish dates are inclusive. */
export interface TaskTiming {
  id: string;
  earlyStart: string;
  earlyFinish: string;
  /** The last finish date that leaves the end of the schedule unchanged. */
  lateFinish: string;
  slackDays: number;
  critical: boolean;
}

export interface Schedule {
  /** In the order of the input. */
  tasks: TaskTiming[];
  graph: TaskGraph<ScheduleInputTask>;
  calendar: WorkingCalendar;
  /** Working days from the start to the end of the last task but Handover. */
  workDayCount: number;
  /** Working days from the start to the end of the schedule. */
  totalDayCount: number;
}

type Node = TaskNode<ScheduleInputTask>;

/** Returns each task's early finish as an exclusive working-day index. */
function runForwardPass(
  nodes: Node[],
  calendar: WorkingCalendar,
  handoverLagDays: number,
): { earlyFinishes: number[]; workDayCount: number; totalDayCount: number } {
  const earlyFinishes = new Array<number>(nodes.length);

  function scheduleTask(node: Node, minStart: number): number {
    const { durationDays, earliestStartDate } = node.task;
    let start = earliestStartDate
      ? Math.max(minStart, calendar.toIndex(earliestStartDate))
      : minStart;
    for (const predecessor of node.predecessors) {
      start = Math.max(start, earlyFinishes[predecessor.index]!);
    }
    earlyFinishes[node.index] = start + durationDays;
    return start + durationDays;
  }

  const workDayCount = nodes
    .filter(node => !node.task.isHandover)
    .reduce((end, node) => Math.max(end, scheduleTask(node, 0)), 0);
  const handoverStart = workDayCount + handoverLagDays;
  const totalDayCount = nodes
    .filter(node => node.task.isHandover)
    .reduce(
      (end, node) => Math.max(end, scheduleTask(node, handoverStart)),
      workDayCount,
    );
  return { earlyFinishes, workDayCount, totalDayCount };
}

/** Returns each task's late finish as an exclusive working-day index. */
function runBackwardPass(
  nodes: Node[],
  totalDayCount: number,
  handoverLagDays: number,
): number[] {
  const workDeadline = nodes
    .filter(node => node.task.isHandover)
    .reduce(
      (deadline, { task }) =>
        Math.min(deadline, totalDayCount - task.durationDays - handoverLagDays),
      totalDayCount,
    );
  const lateFinishes = new Array<number>(nodes.length).fill(workDeadline);

  for (const { task, index, predecessors } of [...nodes].reverse()) {
    if (task.isHandover) {
      lateFinishes[index] = totalDayCount;
    }
    const lateStart = lateFinishes[index]! - task.durationDays;
    for (const { index: predecessorIndex } of predecessors) {
      if (lateStart < lateFinishes[predecessorIndex]!) {
        lateFinishes[predecessorIndex] = lateStart;
      }
    }
  }
  return lateFinishes;
}

/**
 * The critical path method over finish-to-start links, in time linear in the
 * number of tasks and links. Handover follows every other task without links.
 */
export function calculateSchedule({
  startDate,
  tasks,
  handoverLagDays = 0,
  nonWorkingDates = [],
  nonWorkingPeriods = [],
}: ScheduleInput): Schedule {
  const calendar = createWorkingCalendar(startDate, [
    ...nonWorkingDates.map(date => ({ startDate: date, endDate: date })),
    ...nonWorkingPeriods,
  ]);
  const graph = buildTaskGraph(tasks);
  const { nodes } = graph;
  const { earlyFinishes, workDayCount, totalDayCount } = runForwardPass(
    nodes,
    calendar,
    handoverLagDays,
  );
  const lateFinishes = runBackwardPass(nodes, totalDayCount, handoverLagDays);

  const timings = tasks.map(({ id, durationDays }, index): TaskTiming => {
    const earlyFinish = earlyFinishes[index]!;
    const slackDays = lateFinishes[index]! - earlyFinish;
    const firstDayIndex = earlyFinish - durationDays;
    const lastDayIndex = Math.max(firstDayIndex, earlyFinish - 1);
    return {
      id,
      earlyStart: calendar.toDate(firstDayIndex),
      earlyFinish: calendar.toDate(lastDayIndex),
      lateFinish: calendar.toDate(lastDayIndex + slackDays),
      slackDays,
      critical: slackDays === 0,
    };
  });
  return { tasks: timings, graph, calendar, workDayCount, totalDayCount };
}
