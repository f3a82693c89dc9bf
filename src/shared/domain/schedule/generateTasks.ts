import Big from 'big.js';

import {
  collectAncestorIds,
  createTask,
  listRelinkedTasks,
  MAX_DURATION_DAYS,
  MIN_DURATION_DAYS,
  type PredecessorMap,
  type TaskChanges,
  unlinkTask,
} from './taskChanges';
import { mapPredecessorIds } from './taskGraph';
import { hasTaskStarted } from './taskProgress';
import type { WorkCategory } from '../../api/catalogue';
import type { Task } from '../../api/records';

export interface TaskGenerationInput {
  projectId: string;
  /** The categories in scope. */
  categoryIds: readonly string[];
  /** Every category of the catalogue: order passes through unchosen ones. */
  workCategories: readonly WorkCategory[];
  sizeFactor: number;
  createId: () => string;
}

export interface ScopeChangeInput extends TaskGenerationInput {
  tasks: readonly Task[];
  previousCategoryIds: readonly string[];
  /** For the added tasks: see `getNewTaskStartDate`. */
  earliestStartDate?: string | null;
  /** The user's answer about `startedTasks`. */
  shouldDeleteStartedTasks?: boolean;
}

export interface ScopeChanges extends TaskChanges {
  /** The tasks of removed categories that have started. Ask before deleting them. */
  startedTasks: Task[];
}

function calculateDuration(category: WorkCategory, sizeFactor: number): number {
  const dayCount = new Big(category.defaultDurationDays)
    .times(sizeFactor)
    .round(0, Big.roundUp)
    .toNumber();
  return Math.min(Math.max(dayCount, MIN_DURATION_DAYS), MAX_DURATION_DAYS);
}

/** A category's own task is its first by `order`; the user's tasks come later. */
function mapCategoryTasks(tasks: readonly Task[]): Map<string, Task> {
  const taskByCategoryId = new Map<string, Task>();
  for (const task of [...tasks].sort((a, b) => b.order - a.order)) {
    if (task.categoryId !== null && !task.isHandover) {
      taskByCategoryId.set(task.categoryId, task);
    }
  }
  return taskByCategoryId;
}

/**
 * Adds `taskId` to `links`, after `earlierIds` and before `laterIds`, with no
 * link that other links imply and none that would close a cycle.
 */
function linkTask(
  links: PredecessorMap,
  taskId: string,
  earlierIds: string[],
  laterIds: string[],
): void {
  const impliedIds = collectAncestorIds(earlierIds, links);
  links.set(
    taskId,
    earlierIds.filter(id => !impliedIds.has(id)),
  );

  const ancestorIds = collectAncestorIds([taskId], links);
  const successorIds = laterIds.filter(id => !ancestorIds.has(id));
  for (const id of successorIds) {
    const successorAncestorIds = collectAncestorIds([id], links);
    const isImplied = successorIds.some(otherId =>
      successorAncestorIds.has(otherId),
    );
    const currentIds = links.get(id) ?? [];
    const keptIds = currentIds.filter(otherId => !ancestorIds.has(otherId));
    if (!isImplied) {
      links.set(id, [...keptIds, taskId]);
    } else if (keptIds.length < currentIds.length) {
      links.set(id, keptIds);
    }
  }
}

/**
 * Returns the task changes for a new scope: a linked task for each added
 * category, and no task for a removed one. The user's other edits are kept, and
 * a task that has started gains no predecessor.
 */
export function planScopeChange(input: ScopeChangeInput): ScopeChanges {
  const { tasks, categoryIds, previousCategoryIds, workCategories } = input;
  const links = mapPredecessorIds(tasks);
  const taskByCategoryId = mapCategoryTasks(tasks);

  const outOfScopeTasks = previousCategoryIds
    .filter(id => !categoryIds.includes(id))
    .flatMap(id => taskByCategoryId.get(id) ?? []);
  const deletedIds = outOfScopeTasks
    .filter(task => input.shouldDeleteStartedTasks || !hasTaskStarted(task))
    .map(task => task.id);
  deletedIds.forEach(id => unlinkTask(links, id));

  const categoryLinks = new Map(
    workCategories.map(({ id, predecessorCategoryIds }) => [
      id,
      predecessorCategoryIds,
    ]),
  );
  const isAfter = (categoryId: string, otherCategoryId: string): boolean =>
    collectAncestorIds([categoryId], categoryLinks).has(otherCategoryId);

  const addedCategories = workCategories.filter(
    ({ id }) =>
      categoryIds.includes(id) &&
      !previousCategoryIds.includes(id) &&
      !taskByCategoryId.has(id),
  );
  const created = addedCategories.map(category => {
    const task = createTask({
      id: input.createId(),
      projectId: input.projectId,
      name: category.name,
      order: category.order,
      categoryId: category.id,
      durationDays: calculateDuration(category, input.sizeFactor),
      isMilestone: category.milestoneName !== null,
      milestoneName: category.milestoneName,
      earliestStartDate: input.earliestStartDate ?? null,
    });
    const others = [...taskByCategoryId].filter(([, { id }]) => links.has(id));
    const earlierIds = others
      .filter(([categoryId]) => isAfter(category.id, categoryId))
      .map(([, other]) => other.id);
    const laterIds = others
      .filter(([, other]) => !hasTaskStarted(other))
      .filter(([categoryId]) => isAfter(categoryId, category.id))
      .map(([, other]) => other.id);
    linkTask(links, task.id, earlierIds, laterIds);
    taskByCategoryId.set(category.id, task);
    return task;
  });

  return {
    created: created.map(task => ({
      ...task,
      predecessorIds: [...(links.get(task.id) ?? [])],
    })),
    relinked: listRelinkedTasks(tasks, links),
    deletedIds,
    startedTasks: outOfScopeTasks.filter(hasTaskStarted),
  };
}

/** Returns the tasks of a new project: one per category, then Handover. */
export function generateTasks(input: TaskGenerationInput): Task[] {
  const { created } = planScopeChange({
    ...input,
    tasks: [],
    previousCategoryIds: [],
  });
  const handover = createTask({
    id: input.createId(),
    projectId: input.projectId,
    name: 'Handover',
    // A task that the user adds takes a higher order than this one.
    order: Math.max(0, ...input.workCategories.map(({ order }) => order)) + 1,
    isMilestone: true,
    isHandover: true,
  });
  return [...created, handover];
}
