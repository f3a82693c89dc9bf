import { toDayNumber } from '../../../shared/domain/calendar/dayNumber';
import type {
  ProjectSchedule,
  ScheduledTask,
} from '../../../shared/domain/schedule/calculateProjectSchedule';

/** A short project is padded, so that its fitted view still shows weeks. */
const MIN_DAY_COUNT = 21;

/** Calendar days from the chart's first day. `endDay` is exclusive. */
export interface DaySpan {
  startDay: number;
  endDay: number;
}

export interface ChartRow extends DaySpan {
  task: ScheduledTask;
  /** The end of the slack after the bar; `endDay` when there is none to show. */
  slackEndDay: number;
  /** The projected end of an overdue task or a late Handover; else `endDay`. */
  overrunEndDay: number;
  /** The days of approved change orders, on the Handover row. */
  lag: (DaySpan & { dayCount: number }) | null;
}

/** A dependency between row indexes. `fromIndex` is the smaller. */
export interface ChartLink {
  fromIndex: number;
  toIndex: number;
  isCritical: boolean;
}

/** A schedule in the chart's units, before any zoom is applied. */
export interface ChartModel {
  /** The day number of day 0. */
  originDayNumber: number;
  dayCount: number;
  rows: ChartRow[];
  links: ChartLink[];
  nonWorkingSpans: DaySpan[];
  todayDay: number;
}

function listLinks({ tasks, calendar }: ProjectSchedule): ChartLink[] {
  const indexById = new Map(tasks.map((task, index) => [task.id, index]));
  const workTasks = tasks.filter(task => !task.isHandover);
  const workEndDate = workTasks.reduce(
    (date, task) => (task.earlyFinish > date ? task.earlyFinish : date),
    '',
  );
  // Handover follows every task, but only the last to finish get an arrow.
  const lastTaskIds = workTasks
    .filter(task => task.earlyFinish === workEndDate)
    .map(task => task.id);

  return tasks.flatMap((task, toIndex) =>
    (task.isHandover ? lastTaskIds : task.linkedPredecessorIds).map(id => {
      const fromIndex = indexById.get(id)!;
      const predecessor = tasks[fromIndex]!;
      const isCritical =
        task.critical &&
        predecessor.critical &&
        (task.isHandover ||
          calendar.toIndex(predecessor.earlyFinish) + 1 ===
            calendar.toIndex(task.earlyStart));
      return { fromIndex, toIndex, isCritical };
    }),
  );
}

export function buildChartModel(
  schedule: ProjectSchedule,
  today: string,
): ChartModel {
  const { handoverLag, lateDayCount } = schedule;
  const originDayNumber = toDayNumber(schedule.startDate);
  const toDay = (date: string): number => toDayNumber(date) - originDayNumber;
  const toSpan = (startDate: string, endDate: string): DaySpan => ({
    startDay: toDay(startDate),
    endDay: toDay(endDate) + 1,
  });

  const rows = schedule.tasks.map((task): ChartRow => {
    const span = toSpan(task.earlyStart, task.earlyFinish);
    const hasOverrun = task.isOverdue || (task.isHandover && lateDayCount > 0);
    const hasSlack = !task.critical && task.status !== 'done' && !hasOverrun;
    return {
      ...span,
      task,
      slackEndDay: hasSlack ? toDay(task.lateFinish) + 1 : span.endDay,
      overrunEndDay: hasOverrun ? toDay(task.projectedFinish) + 1 : span.endDay,
      lag:
        task.isHandover && handoverLag
          ? {
              ...toSpan(handoverLag.startDate, handoverLag.endDate),
              dayCount: handoverLag.dayCount,
            }
          : null,
    };
  });

  const dayCount = Math.max(
    toDay(schedule.projectedHandoverDate) + 1,
    MIN_DAY_COUNT,
  );
  return {
    originDayNumber,
    dayCount,
    rows,
    links: listLinks(schedule),
    nonWorkingSpans: schedule.nonWorkingPeriods
      .map(period => toSpan(period.startDate, period.endDate))
      .filter(span => span.endDay > 0 && span.startDay < dayCount),
    todayDay: toDay(today),
  };
}
