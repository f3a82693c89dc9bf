import { compareNewestFirst } from './groupExpenses';
import type { WorkCategory } from '../../../shared/api/catalogue';
import type { Expense } from '../../../shared/api/records';

const SUGGESTION_COUNT = 5;

/** Orders the project's own work first, then the expense-only categories, then the remaining work. */
export function sortExpenseCategories(
  categories: readonly WorkCategory[],
  scopeIds: readonly string[],
): WorkCategory[] {
  const getRank = ({ id, isExpenseOnly }: WorkCategory) => {
    if (isExpenseOnly) {
      return 1;
    }
    return scopeIds.includes(id) ? 0 : 2;
  };
  return [...categories].sort(
    (a, b) => getRank(a) - getRank(b) || a.order - b.order,
  );
}

/** Returns the most recently used categories, followed by the first of `categories`. */
export function suggestCategories(
  categories: readonly WorkCategory[],
  expenses: readonly Expense[],
): WorkCategory[] {
  const recentIds = expenses
    .filter(expense => expense.quoteId === null)
    .sort(compareNewestFirst)
    .map(expense => expense.categoryId);
  const orderedIds = new Set([
    ...recentIds,
    ...categories.map(category => category.id),
  ]);
  return [...orderedIds]
    .flatMap(id => categories.filter(category => category.id === id))
    .slice(0, SUGGESTION_COUNT);
}
