import { useState } from 'react';

import type { Task } from '../../../shared/api/records';
import { getWriteErrorMessage } from '../../../shared/application/store/recordLimits';
import { toTaskEdits } from '../../../shared/application/store/toTaskEdits';
import { calculatePlan } from '../../../shared/domain/schedule/calculatePlan';
import { describeHandoverMove } from '../../../shared/domain/schedule/describeHandoverMove';
import {
  applyTaskChanges,
  planTaskDeletion,
} from '../../../shared/domain/schedule/taskChanges';
import { useRecordWriter } from '../../../shared/hooks/useRecordWriter';
import { usePlanInput } from '../../../shared/hooks/useSchedule';
import { showNotice } from '../../../shared/ui/notices';
import { useConfirm } from '../../../shared/ui/useConfirm';

/** Asks first, and says what the deletion does to the schedule. */
export function useDeleteTask(
  task: Task,
  today: string,
  onDeleted: () => void,
): { deleteTask: () => Promise<void>; isDeleting: boolean } {
  const confirm = useConfirm();
  const writer = useRecordWriter();
  const input = usePlanInput(task.projectId);
  const [isDeleting, setIsDeleting] = useState(false);

  async function deleteTask(): Promise<void> {
    const changes = planTaskDeletion(input.tasks, task.id);
    const tasks = applyTaskChanges(input.tasks, changes);
    const handoverText = describeHandoverMove(
      calculatePlan(input).handoverDate,
      calculatePlan({ ...input, tasks }).handoverDate,
      today,
    );
    const linkText =
      changes.relinked.length > 0
        ? 'Tasks that wait for it will follow the work before it. '
        : '';
    const isConfirmed = await confirm({
      title: `Delete “${task.name}”?`,
      message: `${handoverText}. ${linkText}Its photos and payments are kept.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    setIsDeleting(true);
    try {
      await writer.write(task.projectId, toTaskEdits(changes));
      onDeleted();
    } catch (error) {
      setIsDeleting(false);
      showNotice(getWriteErrorMessage(error), 'error');
    }
  }

  return { deleteTask, isDeleting };
}
