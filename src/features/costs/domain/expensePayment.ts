import type { Expense } from '../../../shared/api/records';
import { isPayable } from '../../../shared/domain/payments/stages';

/** The fields to write when `expense` is paid. A future date, or a stage's, was only a plan and becomes today. */
export function getPaymentFields(
  expense: Expense,
  today: string,
): Partial<Pick<Expense, 'paid' | 'date' | 'amount'>> {
  const isStage = expense.quoteId !== null;
  const isAmountDerived = isStage || expense.changeOrderId !== null;
  return {
    paid: true,
    ...((isStage || expense.date > today) && { date: today }),
    // Writing `amount` overrides an earlier revision on a device that has not synced yet.
    ...(isAmountDerived && { amount: expense.amount }),
  };
}

/** The quote's schedule owns these stages, so that they keep adding up to the quote. */
export function isScheduledStage(expense: Expense): boolean {
  return expense.quoteId !== null && isPayable(expense);
}
