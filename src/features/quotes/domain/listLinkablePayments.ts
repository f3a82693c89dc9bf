import type { Expense, Quote } from '../../../shared/api/records';
import { MAIN_CONTRACT_CATEGORY_ID } from '../../../shared/domain/payments/stages';

/**
 * Lists the expenses that may be payments towards `quote`: its vendor's, and unassigned ones for its
 * work. Payments on a withdrawn quote are among them, since `quote` may be its replacement.
 */
export function listLinkablePayments(
  quote: Quote,
  expenses: readonly Expense[],
  quotes: readonly Quote[],
): Expense[] {
  const withdrawnIds = new Set(
    quotes
      .filter(({ id, status }) => status === 'withdrawn' && id !== quote.id)
      .map(({ id }) => id),
  );
  const categoryIds = new Set(quote.items.map(item => item.categoryId));
  if (quote.isMainContract) {
    categoryIds.add(MAIN_CONTRACT_CATEGORY_ID);
  }
  return expenses.filter(
    expense =>
      (expense.quoteId === null || withdrawnIds.has(expense.quoteId)) &&
      expense.changeOrderId === null &&
      (expense.vendorId === null
        ? categoryIds.has(expense.categoryId)
        : expense.vendorId === quote.vendorId),
  );
}
