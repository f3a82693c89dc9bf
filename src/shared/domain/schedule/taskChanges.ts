import {
  collectReachableIds,
  type LinkedTask,
  mapPredecessorIds,
} from './taskGraph';
import type { Task } from '../../api/records';

export const MIN_DURATION_DAYS = 1;
export const MAX_DURATION_DAYS = 120;

/** The record changes of one user action. */
export interface TaskChanges {
  created: Task[];
  relinked: Pick<Task, 'id' | 'predecessorIds'>[];
  deletedIds: string[];
}

export type PredecessorMap = Map<string, readonly string[]>;

export function createTaskDefaults(): Omit<
  Task,
  'id' | 'projectId' | 'name' | 'durationDays'
> {
  return {
    categoryId: null,
    order: 0,
    predecessorIds: [],
    status: 'not_started',
    percentDone: 0,
    isMilestone: false,
    isHandover: false,
    milestoneName: null,
    earliestStartDate: null,
    earlyStart: null,
    earlyFinish: null,
    slackDays: null,
    critical: null,
  };
}

/** Returns a task that has not started, with `fields` over the defaults. */
export function createTask(
  fields: Pick<Task, 'id' | 'projectId' | 'name' | 'order'> & Partial<Task>,
): Task {
  return {
    ...createTaskDefaults(),
    durationDays: MIN_DURATION_DAYS,
    ...fields,
  };
}

/** Returns the `earliestStartDate` that keeps a task added in mid-project from being overdue at once. */
export function getNewTaskStartDate(
  projectStartDate: string,
  today: string,
): string | null {
  return today > projectStartDate ? today : null;
}

/** Returns everything that must finish before any of `ids` starts. */
export function collectAncestorIds(
  ids: readonly string[],
  links: ReadonlyMap<string, readonly string[]>,
): Set<string> {
  return collectReachableIds(
    ids.flatMap(id => links.get(id) ?? []),
    links,
  );
}

/** Removes `taskId` from `links` and links its successors to its predecessors. */
export function unlinkTask(links: PredecessorMap, taskId: string): void {
  const inheritedIds = links.get(taskId) ?? [];
  links.delete(taskId);
  links.forEach((predecessorIds, id) => {
    if (!predecessorIds.includes(taskId)) {
      return;
    }
    const keptIds = predecessorIds.filter(otherId => otherId !== taskId);
    const impliedIds = collectReachableIds(keptIds, links).add(id);
    links.set(id, [
      ...keptIds,
      ...inheritedIds.filter(
        otherId => links.has(otherId) && !impliedIds.has(otherId),
      ),
    ]);
  });
}

/** Lists the tasks whose entry in `links` has been replaced. */
export function listRelinkedTasks(
  tasks: readonly LinkedTask[],
  links: PredecessorMap,
): TaskChanges['relinked'] {
  return tasks.flatMap(task => {
    const predecessorIds = links.get(task.id);
    return predecessorIds && predecessorIds !== task.predecessorIds
      ? [{ id: task.id, predecessorIds: [...predecessorIds] }]
      : [];
  });
}

export function planTaskDeletion(
  tasks: readonly LinkedTask[],
  taskId: string,
): TaskChanges {
  if (tasks.some(task => task.id === taskId && task.isHandover)) {
    throw new Error(`Task ${taskId} is Handover, which cannot be deleted.`);
  }
  const links = mapPredecessorIds(tasks);
  unlinkTask(links, taskId);
  return {
    created: [],
    relinked: listRelinkedTasks(tasks, links),
    deletedIds: [taskId],
  };
}

/** Returns the tasks as they are after `changes`, for a preview of the plan. */
export function applyTaskChanges(
  tasks: readonly Task[],
  { created, relinked, deletedIds }: TaskChanges,
): Task[] {
  const relinkedById = new Map(relinked.map(task => [task.id, task]));
  return [
    ...tasks
      .filter(task => !deletedIds.includes(task.id))
      .map(task => ({ ...task, ...relinkedById.get(task.id) })),
    ...created,
  ];
}
