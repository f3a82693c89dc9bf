import { calculateCriticalPath, type CriticalPath } from './criticalPath';
import { buildTaskGraph, type LinkedTask, type TaskGraph } from './taskGraph';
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

export interface Schedule extends CriticalPath {
  /** In the order of the input. */
  tasks: TaskTiming[];
  graph: TaskGraph<ScheduleInputTask>;
  calendar: WorkingCalendar;
}

/** The critical path method over finish-to-start links, in calendar dates. */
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
  const criticalPath = calculateCriticalPath({
    nodes: graph.nodes,
    activities: tasks.map(({ durationDays, earliestStartDate }) => ({
      durationDays,
      minStartIndex: earliestStartDate
        ? calendar.toIndex(earliestStartDate)
        : 0,
    })),
    handoverLagDays,
  });
  const { earlyFinishes, lateFinishes } = criticalPath;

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
  return { ...criticalPath, tasks: timings, graph, calendar };
}
