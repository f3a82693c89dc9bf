import type { Expense } from '../../api/records';
import { toCents } from '../money/cents';

export type ExpenseAmount = Pick<Expense, 'amount' | 'isRefund'>;

/** Returns the signed amount in cents: negative for a refund. */
export function getExpenseCents(expense: ExpenseAmount): number {
  const cents = toCents(expense.amount);
  return expense.isRefund ? -cents : cents;
}

export function sumExpenseCents(expenses: readonly ExpenseAmount[]): number {
  return expenses.reduce(
    (total, expense) => total + getExpenseCents(expense),
    0,
  );
}
