import { useRef } from 'react';

import { getWriteErrorMessage } from '../../../shared/application/store/recordLimits';
import {
  applyStatus,
  type TaskProgress,
} from '../../../shared/domain/schedule/taskProgress';
import { useRecordWriter } from '../../../shared/hooks/useRecordWriter';
import { showNotice } from '../../../shared/ui/notices';

export type ToggleDone = (taskId: string, current: TaskProgress) => void;

/**
 * Marks a task done. A second call undoes the first, and restores its progress.
 * It does not use `useWriteAction`, which would ignore a quick tap on another row.
 */
export function useToggleDone(projectId: string): ToggleDone {
  const writer = useRecordWriter();
  const previousByIdRef = useRef(new Map<string, TaskProgress>());

  return (taskId, current) => {
    const isDone = current.status === 'done';
    const previous = previousByIdRef.current.get(taskId);
    if (!isDone) {
      previousByIdRef.current.set(taskId, current);
    }
    const next = isDone
      ? (previous ?? applyStatus(current, 'in_progress'))
      : applyStatus(current, 'done');
    writer
      .update('task', projectId, taskId, next)
      .catch(error => showNotice(getWriteErrorMessage(error), 'error'));
  };
}
