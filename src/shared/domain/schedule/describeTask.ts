import type { ScheduledTask } from './calculateProjectSchedule';
import { TASK_STATUS_LABELS } from './taskProgress';
import { formatDate, formatDayCount } from '../calendar/formatDate';

/** "Critical", or "3 spare days". */
export function describeSlack(
  task: Pick<ScheduledTask, 'critical' | 'slackDays'>,
): string {
  return task.critical ? 'Critical' : formatDayCount(task.slackDays, 'spare');
}

/** The spoken equivalent of a task's bar or list row. */
export function describeTask(task: ScheduledTask, today: string): string {
  const startText = formatDate(task.earlyStart, today);
  const isPartlyDone = task.percentDone > 0 && task.status !== 'done';
  return [
    task.name,
    task.isMilestone && 'milestone',
    task.durationDays === 1
      ? startText
      : `${startText} to ${formatDate(task.earlyFinish, today)}`,
    !task.isHandover && formatDayCount(task.durationDays, 'working'),
    describeSlack(task).toLowerCase(),
    TASK_STATUS_LABELS[task.status].toLowerCase(),
    isPartlyDone && `${task.percentDone}% done`,
    task.isOverdue && 'overdue',
  ]
    .filter(Boolean)
    .join(', ');
}
