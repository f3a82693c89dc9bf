import type { Expense } from '../../../shared/api/records';
import { isPayable } from '../../../shared/domain/payments/stages';

/** The fields to write when `expense` is paid. A future date, or a stage's, was only a plan and becomes today. */
export function getPaymentFields(
  expense: Expense,
  today: string,
): Partial<Pick<Expense, 'paid' | 'date' | 'amount'>> {
  if (expense.quoteId !== null) {
    // Writing `amount` overrides an earlier revision on a device that has not synced yet.
    return { paid: true, date: today, amount: expense.amount };
  }
  return expense.date <= today ? { paid: true } : { paid: true, date: today };
}

/** The quote's schedule owns these stages, so that they keep adding up to the quote. */
export function isScheduledStage(expense: Expense): boolean {
  return expense.quoteId !== null && isPayable(expense);
}
