import { useState } from 'react';

import type { Task } from '../../../shared/api/records';
import { countLeadingDoneTasks } from '../../../shared/domain/schedule/taskProgress';

const MIN_COLLAPSED_COUNT = 3;

/**
 * Counts the done tasks to hide at the start of the list, so that current work
 * comes first. A task that is marked done after the mount stays visible.
 */
export function useCollapsedTasks(tasks: readonly Task[]): {
  collapsedCount: number;
  expand: () => void;
} {
  const [maxCount, setMaxCount] = useState(() => countLeadingDoneTasks(tasks));
  const count = Math.min(maxCount, countLeadingDoneTasks(tasks));
  return {
    collapsedCount: count >= MIN_COLLAPSED_COUNT ? count : 0,
    expand: () => setMaxCount(0),
  };
}
