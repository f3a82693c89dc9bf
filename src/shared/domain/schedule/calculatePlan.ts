import {
  calculateSchedule,
  type Schedule,
  type TaskTiming,
} from './calculateSchedule';
import type { TaskLink } from './taskGraph';
import type { PublicHoliday } from '../../api/catalogue';
import type { ChangeOrder, Project, Task } from '../../api/records';
import type { DateRange } from '../calendar/calendarDate';
import type { WorkingCalendar } from '../calendar/workingCalendar';

export interface PlanInput {
  project: Pick<
    Project,
    'startDate' | 'shouldSkipPublicHolidays' | 'noWorkPeriods'
  >;
  tasks: readonly Task[];
  changeOrders: readonly Pick<ChangeOrder, 'status' | 'daysDelta'>[];
  publicHolidays: readonly PublicHoliday[];
}

/** A task record whose derived fields hold the values computed here. */
export type PlannedTask = Omit<Task, keyof TaskTiming> & TaskTiming;

export interface NonWorkingPeriod extends DateRange {
  name: string;
}

export interface HandoverLag extends DateRange {
  dayCount: number;
}

/** The planned dates, which depend neither on progress nor on today's date. */
export interface Plan {
  schedule: Schedule;
  /** The first working day. */
  startDate: string;
  /** The last day of the schedule. */
  handoverDate: string;
  workingDayCount: number;
  /** The days of approved change orders, which precede Handover. */
  handoverLag: HandoverLag | null;
  /** The skipped public holidays and the project's no-work periods. */
  nonWorkingPeriods: NonWorkingPeriod[];
  /** The links that the scheduler ignores because each closes a cycle. */
  ignoredLinks: TaskLink[];
  calendar: WorkingCalendar;
}

function listNonWorkingPeriods({
  project,
  publicHolidays,
}: PlanInput): NonWorkingPeriod[] {
  const skippedHolidays = project.shouldSkipPublicHolidays
    ? publicHolidays
    : [];
  return [
    ...skippedHolidays.map(({ date, name }) => ({
      name,
      startDate: date,
      endDate: date,
    })),
    ...project.noWorkPeriods,
  ];
}

export function calculatePlan(input: PlanInput): Plan {
  const { project, tasks, changeOrders } = input;
  const nonWorkingPeriods = listNonWorkingPeriods(input);
  const handoverLagDays = changeOrders
    .filter(order => order.status === 'approved')
    .reduce((sum, order) => sum + order.daysDelta, 0);

  const schedule = calculateSchedule({
    startDate: project.startDate,
    tasks,
    handoverLagDays,
    nonWorkingPeriods,
  });
  const { calendar, graph, workDayCount, totalDayCount } = schedule;
  const hasLag = handoverLagDays > 0 && tasks.some(task => task.isHandover);

  return {
    schedule,
    startDate: calendar.toDate(0),
    handoverDate: calendar.toDate(Math.max(totalDayCount - 1, 0)),
    workingDayCount: totalDayCount,
    handoverLag: hasLag
      ? {
          dayCount: handoverLagDays,
          startDate: calendar.toDate(workDayCount),
          endDate: calendar.toDate(workDayCount + handoverLagDays - 1),
        }
      : null,
    nonWorkingPeriods,
    ignoredLinks: graph.ignoredLinks,
    calendar,
  };
}
