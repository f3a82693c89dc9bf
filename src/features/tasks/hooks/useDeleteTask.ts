import { useState } from 'react';

import type { Task } from '../../../shared/api/records';
import { planStageDates } from '../../../shared/application/store/planStageDates';
import { toTaskEdits } from '../../../shared/application/store/toTaskEdits';
import { calculatePlan } from '../../../shared/domain/schedule/calculatePlan';
import { describeHandoverMove } from '../../../shared/domain/schedule/describeHandoverMove';
import {
  applyTaskChanges,
  planTaskDeletion,
} from '../../../shared/domain/schedule/taskChanges';
import { useRecords } from '../../../shared/hooks/useRecords';
import { useRecordWriter } from '../../../shared/hooks/useRecordWriter';
import { usePlanInput, useSchedule } from '../../../shared/hooks/useSchedule';
import type { DeleteConfirmation } from '../../../shared/ui/DeleteButton';

interface TaskDeletion {
  /** Says what the deletion does to the schedule. */
  getConfirmation: () => DeleteConfirmation;
  deleteTask: () => Promise<void>;
  isDeleting: boolean;
}

export function useDeleteTask(task: Task, today: string): TaskDeletion {
  const writer = useRecordWriter();
  const input = usePlanInput(task.projectId);
  const schedule = useSchedule(task.projectId);
  const expenses = useRecords('expense', task.projectId);
  const [isDeleting, setIsDeleting] = useState(false);

  function getConfirmation(): DeleteConfirmation {
    const changes = planTaskDeletion(input.tasks, task.id);
    const tasks = applyTaskChanges(input.tasks, changes);
    const handoverText = describeHandoverMove(
      schedule.handoverDate,
      calculatePlan({ ...input, tasks }).handoverDate,
      today,
    );
    const linkText =
      changes.relinked.length > 0
        ? 'Tasks that wait for it will follow the work before it. '
        : '';
    return {
      title: `Delete “${task.name}”?`,
      message: `${handoverText}. ${linkText}Its photos and payments are kept.`,
    };
  }

  async function deleteTask(): Promise<void> {
    setIsDeleting(true);
    try {
      await writer.write(task.projectId, [
        ...planStageDates([task.id], { expenses, schedule, today }),
        ...toTaskEdits(planTaskDeletion(input.tasks, task.id)),
      ]);
    } catch (error) {
      setIsDeleting(false);
      throw error;
    }
  }

  return { getConfirmation, deleteTask, isDeleting };
}
