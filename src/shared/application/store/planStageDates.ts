import type { RecordEdit } from './applyEdit';
import type { Expense } from '../../api/records';
import {
  getDueDate,
  isPayable,
  type TaskLookup,
} from '../../domain/payments/stages';

export interface StageDateContext {
  expenses: readonly Expense[];
  /** The schedule before the tasks are deleted. */
  schedule: TaskLookup;
  today: string;
}

/** Stores the due date of each unpaid stage of `deletedTaskIds`, since its own date may be out of date. */
export function planStageDates(
  deletedTaskIds: readonly string[],
  { expenses, schedule, today }: StageDateContext,
): RecordEdit[] {
  return expenses
    .filter(isPayable)
    .filter(({ taskId }) => taskId !== null && deletedTaskIds.includes(taskId))
    .map(stage => ({
      action: 'update',
      entity: 'expense',
      id: stage.id,
      fields: { date: getDueDate(stage, schedule, today) },
    }));
}
