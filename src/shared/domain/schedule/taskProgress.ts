import type { Project, Task } from '../../api/records';

export type TaskStatus = Task['status'];
export type ProjectStatus = NonNullable<Project['status']>;

/** The two fields share a rule, so they are always written together. */
export type TaskProgress = Pick<Task, 'status' | 'percentDone'>;

export const TASK_STATUSES = [
  'not_started',
  'in_progress',
  'blocked',
  'done',
] as const satisfies TaskStatus[];

export const TASK_STATUS_LABELS: Record<TaskStatus, string> = {
  not_started: 'Not started',
  in_progress: 'In progress',
  blocked: 'Blocked',
  done: 'Done',
};

const REOPENED_PERCENT = 90;

export function hasTaskStarted(task: Pick<Task, 'status'>): boolean {
  return task.status !== 'not_started';
}

/** Done means 100%, so reopening a done task takes it back below 100%. */
export function applyStatus(
  { percentDone }: TaskProgress,
  status: TaskStatus,
): TaskProgress {
  if (status === 'done') {
    return { status, percentDone: 100 };
  }
  if (status === 'not_started') {
    return { status, percentDone: 0 };
  }
  return {
    status,
    percentDone: percentDone === 100 ? REOPENED_PERCENT : percentDone,
  };
}

/** 100% means done, and progress above 0 starts a task that was not started. */
export function applyPercentDone(
  { status }: TaskProgress,
  percentDone: number,
): TaskProgress {
  if (percentDone === 100) {
    return { status: 'done', percentDone };
  }
  const isStarting = status === 'not_started' && percentDone > 0;
  return {
    status: isStarting || status === 'done' ? 'in_progress' : status,
    percentDone,
  };
}

/** Weighted by duration. It is 100 only when every task is done. */
export function calculatePercentComplete(
  tasks: readonly Pick<Task, 'durationDays' | 'percentDone'>[],
): number {
  let dayCount = 0;
  let weightedPercent = 0;
  for (const { durationDays, percentDone } of tasks) {
    dayCount += durationDays;
    weightedPercent += durationDays * percentDone;
  }
  if (dayCount === 0) {
    return 0;
  }
  const percent = weightedPercent / dayCount;
  return percent === 100 ? 100 : Math.min(Math.round(percent), 99);
}

export function getProjectStatus(
  tasks: readonly Pick<Task, 'status'>[],
): ProjectStatus {
  if (!tasks.some(hasTaskStarted)) {
    return 'planning';
  }
  return tasks.every(task => task.status === 'done')
    ? 'completed'
    : 'in_progress';
}

/** True once Handover is done, even if other tasks are still open. */
export function isHandedOver(
  tasks: readonly Pick<Task, 'isHandover' | 'status'>[],
): boolean {
  return tasks.some(task => task.isHandover && task.status === 'done');
}

/** Counts the done tasks before the first open one; 0 when none is open. */
export function countLeadingDoneTasks(
  tasks: readonly Pick<Task, 'status'>[],
): number {
  return Math.max(
    tasks.findIndex(task => task.status !== 'done'),
    0,
  );
}

export function countTasksByStatus(
  tasks: readonly Pick<Task, 'status'>[],
): Record<TaskStatus, number> {
  const counts = { not_started: 0, in_progress: 0, blocked: 0, done: 0 };
  for (const { status } of tasks) {
    counts[status] += 1;
  }
  return counts;
}
