import { z } from 'zod';

import type { Task } from '../../../shared/api/records';
import {
  MAX_DURATION_DAYS,
  MIN_DURATION_DAYS,
} from '../../../shared/domain/schedule/taskChanges';
import { TASK_STATUSES } from '../../../shared/domain/schedule/taskProgress';
import {
  allowBlank,
  createNameRule,
  createNumberRule,
  DATE_RULE,
  OPTIONAL_ID_RULE,
} from '../../../shared/ui/form/fieldRules';

export const CYCLE_MESSAGE = 'This would create a loop';

export const TASK_SCHEMA = z.object({
  name: createNameRule('Enter a name'),
  categoryId: OPTIONAL_ID_RULE,
  durationDays: createNumberRule({
    min: MIN_DURATION_DAYS,
    max: MAX_DURATION_DAYS,
  }),
  predecessorIds: z.array(z.string()),
  earliestStartDate: allowBlank(DATE_RULE),
  status: z.enum(TASK_STATUSES),
  percentDone: z.number(),
  isMilestone: z.boolean(),
});

/** The fields that move dates. */
export const TIMING_SCHEMA = TASK_SCHEMA.pick({
  durationDays: true,
  predecessorIds: true,
  earliestStartDate: true,
});

export type TaskFormValues = z.input<typeof TASK_SCHEMA>;
export type TaskFormOutput = z.output<typeof TASK_SCHEMA>;

export function toFormValues(task: Task): TaskFormValues {
  return {
    name: task.name,
    categoryId: task.categoryId ?? '',
    durationDays: String(task.durationDays),
    predecessorIds: task.predecessorIds,
    earliestStartDate: task.earliestStartDate ?? '',
    status: task.status,
    percentDone: task.percentDone,
    isMilestone: task.isMilestone,
  };
}
