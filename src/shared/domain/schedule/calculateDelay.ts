import type { Plan } from './calculatePlan';
import { type Activity, calculateCriticalPath } from './criticalPath';
import { isHandedOver } from './taskProgress';
import type { Task } from '../../api/records';

export interface Delay {
  /** Never earlier than the planned handover date. */
  projectedHandoverDate: string;
  /** Working days by which Handover is late; 0 when it is on time. */
  lateDayCount: number;
  /** The tasks that should be under way and hold up Handover, when it is late. */
  causingTaskIds: ReadonlySet<string>;
  /** In the order of the tasks. A done task has its planned finish date. */
  projectedFinishes: string[];
}

function countRemainingDays(
  { durationDays, percentDone, status }: Task,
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
 * `tasks` is the list that `plan` was calculated from.
 */
export function calculateDelay(
  { schedule, handoverDate }: Plan,
  tasks: readonly Task[],
  today: string,
): Delay {
  const { calendar, graph } = schedule;
  const todayIndex = Math.max(calendar.toIndex(today), 0);
  const openNodes = graph.nodes.filter(
    node => tasks[node.index]!.status !== 'done',
  );
  const activities = tasks.map((task, index): Activity => {
    const plannedFinish = schedule.earlyFinishes[index]!;
    const durationDays = countRemainingDays(task, plannedFinish - todayIndex);
    const minStartIndex = Math.max(plannedFinish - durationDays, todayIndex);
    return { durationDays, minStartIndex };
  });
  const { earlyFinishes, lateFinishes, totalDayCount } = calculateCriticalPath({
    nodes: openNodes,
    activities,
    handoverLagDays: 0,
  });

  const overrunDayCount = totalDayCount - schedule.totalDayCount;
  const isLate = !isHandedOver(tasks) && overrunDayCount > 0;
  const causingNodes = openNodes.filter(
    ({ index }) =>
      isLate &&
      lateFinishes[index]! - activities[index]!.durationDays === todayIndex,
  );

  return {
    projectedHandoverDate: isLate
      ? calendar.toDate(totalDayCount - 1)
      : handoverDate,
    lateDayCount: isLate ? overrunDayCount : 0,
    causingTaskIds: new Set(causingNodes.map(node => node.task.id)),
    projectedFinishes: tasks.map((task, index) =>
      task.status === 'done'
        ? schedule.tasks[index]!.earlyFinish
        : calendar.toDate(earlyFinishes[index]! - 1),
    ),
  };
}
