import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';

import type { Task } from '../../../shared/api/records';
import { toTaskEdits } from '../../../shared/application/store/toTaskEdits';
import { useRecordWriter } from '../../../shared/hooks/useRecordWriter';
import { usePlanInput } from '../../../shared/hooks/useSchedule';
import {
  type ScreenForm,
  useScreenForm,
} from '../../../shared/ui/form/useScreenForm';
import { previewTask, type TaskPreview } from '../domain/previewTask';
import {
  TASK_SCHEMA,
  type TaskFormOutput,
  type TaskFormValues,
  TIMING_SCHEMA,
  toFormValues,
} from '../domain/taskForm';

export type TaskDraftForm = ScreenForm<TaskFormValues, TaskFormOutput>;

/** `preview` is null while the duration or the date is invalid. */
export function useTaskDraft(
  initialTask: Task,
  isNew: boolean,
): { form: TaskDraftForm; preview: TaskPreview | null } {
  const { id, projectId } = initialTask;
  const writer = useRecordWriter();
  const planInput = usePlanInput(projectId);

  const form = useScreenForm<TaskFormValues, TaskFormOutput>({
    schema: TASK_SCHEMA,
    defaultValues: toFormValues(initialTask),
    onSave: async (values, changes) => {
      const task = { ...initialTask, ...values };
      // Another device can add the other half of a cycle while the form is open.
      if (previewTask(planInput, task).hasCycle) {
        return false;
      }
      return isNew
        ? writer.write(projectId, toTaskEdits({ created: [task] }))
        : writer.update('task', projectId, id, changes);
    },
  });

  const [durationDays, predecessorIds, earliestStartDate] = useWatch({
    control: form.control,
    name: ['durationDays', 'predecessorIds', 'earliestStartDate'],
  });
  const preview = useMemo(() => {
    const { data: timing } = TIMING_SCHEMA.safeParse({
      durationDays,
      predecessorIds,
      earliestStartDate,
    });
    return timing
      ? previewTask(planInput, { ...initialTask, ...timing })
      : null;
  }, [planInput, initialTask, durationDays, predecessorIds, earliestStartDate]);

  return { form, preview };
}
