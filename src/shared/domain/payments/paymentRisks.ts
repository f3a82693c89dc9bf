import { isPayable, type TaskLookup } from './stages';
import { findUnfinishedTask } from './summarisePayments';
import type { Defect, Expense } from '../../api/records';
import type { ScheduledTask } from '../schedule/calculateProjectSchedule';

export interface PaymentRisks {
  unfinishedTask: ScheduledTask | null;
  /** Empty unless the payment is the last one of its quote. */
  uncheckedDefects: Defect[];
}

interface PaymentContext {
  expenses: readonly Expense[];
  defects: readonly Defect[];
  schedule: TaskLookup;
}

/** Returns what the homeowner should know before `expense` is marked paid. */
export function findPaymentRisks(
  expense: Expense,
  { expenses, defects, schedule }: PaymentContext,
): PaymentRisks {
  const isLastStage =
    expense.quoteId !== null &&
    !expenses.some(
      other =>
        other.quoteId === expense.quoteId &&
        other.id !== expense.id &&
        isPayable(other),
    );
  // A defect without a vendor could be this vendor's work.
  const isRelevant = (defect: Defect): boolean =>
    defect.status !== 'checked' &&
    (defect.vendorId === null || defect.vendorId === expense.vendorId);
  return {
    unfinishedTask: findUnfinishedTask(expense, schedule),
    uncheckedDefects: isLastStage ? defects.filter(isRelevant) : [],
  };
}
