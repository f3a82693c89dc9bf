import { useCallback, useRef } from 'react';

import type { Task } from '../../../shared/api/records';
import { getWriteErrorMessage } from '../../../shared/application/store/recordLimits';
import {
  applyStatus,
  type TaskProgress,
} from '../../../shared/domain/schedule/taskProgress';
import { useRecordWriter } from '../../../shared/hooks/useRecordWriter';
import { showNotice } from '../../../shared/ui/notices';

/** Marks a task done. A second call undoes the first, and restores its progress. */
export function useToggleDone(): (task: Task) => void {
  const writer = useRecordWriter();
  const previousByIdRef = useRef(new Map<string, TaskProgress>());

  return useCallback(
    ({ id, projectId, status, percentDone }) => {
      const current = { status, percentDone };
      const previous = previousByIdRef.current.get(id);
      if (status !== 'done') {
        previousByIdRef.current.set(id, current);
      }
      const next =
        status === 'done'
          ? (previous ?? applyStatus(current, 'in_progress'))
          : applyStatus(current, 'done');
      writer
        .update('task', projectId, id, next)
        .catch(error => showNotice(getWriteErrorMessage(error), 'error'));
    },
    [writer],
  );
}
