import type { Plan, PlannedTask } from './calculatePlan';
import { calculateSchedule } from './calculateSchedule';

export interface Delay {
  /** Never earlier than the planned handover date. */
  projectedHandoverDate: string;
  /** Working days by which Handover is late; 0 when it is on time. */
  lateDayCount: number;
  /** The task that should be under way and holds up Handover, when it is late. */
  causingTask: PlannedTask | null;
  /** Has an entry for every task that is not done. */
  projectedFinishById: ReadonlyMap<string, string>;
}

function countRemainingDays(
  { durationDays, percentDone, status }: PlannedTask,
  plannedDaysLeft: number,
): number {
  // "In progress" at 0% gives no figure, so the task is assumed to keep pace.
  const dayCount =
    status === 'in_progress' && percentDone === 0
      ? Math.min(plannedDaysLeft, durationDays)
      : Math.round((durationDays * (100 - percentDone)) / 100);
  return Math.max(dayCount, 1);
}

/**
 * Schedules the remaining work from `today`, with no task finishing before its
 * planned date. Handover's planned date includes the days of approved change
 * orders, so an overrun uses up those days before it counts as delay.
 */
export function calculateDelay(plan: Plan, today: string): Delay {
  const { calendar } = plan;
  const todayIndex = Math.max(calendar.toIndex(today), 0);
  const firstWorkingDate = calendar.toDate(todayIndex);
  const openTasks = plan.tasks.filter(task => task.status !== 'done');

  const projection = calculateSchedule({
    startDate: firstWorkingDate,
    nonWorkingPeriods: plan.nonWorkingPeriods,
    tasks: openTasks.map(task => {
      const plannedEndIndex = calendar.toIndex(task.earlyFinish) + 1;
      const dayCount = countRemainingDays(task, plannedEndIndex - todayIndex);
      return {
        id: task.id,
        isHandover: task.isHandover,
        predecessorIds: task.linkedPredecessorIds,
        durationDays: dayCount,
        earliestStartDate: calendar.toDate(plannedEndIndex - dayCount),
      };
    }),
  });

  const isHandedOver =
    openTasks.length === 0 ||
    plan.tasks.some(task => task.isHandover && task.status === 'done');
  const overrunDayCount =
    todayIndex + projection.totalDayCount - plan.workingDayCount;
  const isLate = !isHandedOver && overrunDayCount > 0;
  const causeIndex = projection.tasks.findIndex(
    timing => timing.critical && timing.earlyStart === firstWorkingDate,
  );

  return {
    projectedHandoverDate: isLate
      ? projection.calendar.toDate(projection.totalDayCount - 1)
      : plan.handoverDate,
    lateDayCount: isLate ? overrunDayCount : 0,
    causingTask: isLate ? (openTasks[causeIndex] ?? null) : null,
    projectedFinishById: new Map(
      projection.tasks.map(timing => [timing.id, timing.earlyFinish]),
    ),
  };
}
