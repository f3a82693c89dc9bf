import type { Expense, Task } from '../../../shared/api/records';

export function getStageName({ note, isRefund }: Expense): string {
  return note || (isRefund ? 'Refund' : 'Payment');
}

/** "After Hacking", or "At Handover". */
export function describeDueTask(
  task: Pick<Task, 'name' | 'isHandover'>,
): string {
  return `${task.isHandover ? 'At' : 'After'} ${task.name}`;
}
