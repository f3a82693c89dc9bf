import type { WorkCategory } from '../../../shared/api/catalogue';
import { sumCents } from '../../../shared/domain/money/cents';
import {
  collectCountedIds,
  type ForecastInput,
} from '../../../shared/domain/totals/calculateForecast';
import { getExpenseCents } from '../../../shared/domain/totals/expenseCents';

export interface OutOfScopeSpend {
  cents: number;
  categoryIds: string[];
}

/**
 * Totals the expenses for work that no term of the forecast prices: not the estimate, an accepted
 * quote, an approved change order or the purchases. A category with a net refund counts as 0.
 */
export function calculateOutOfScopeSpend(
  { estimate, expenses, changeOrders, quotes }: ForecastInput,
  workCategories: readonly WorkCategory[],
): OutOfScopeSpend {
  const acceptedQuotes = quotes.filter(({ status }) => status === 'accepted');
  const countedRecordIds = collectCountedIds({ changeOrders, quotes });
  const countedCategoryIds = new Set([
    ...estimate.categories.map(({ categoryId }) => categoryId),
    ...acceptedQuotes.flatMap(({ items }) =>
      items.map(({ categoryId }) => categoryId),
    ),
    ...workCategories
      .filter(({ isExpenseOnly }) => isExpenseOnly)
      .map(({ id }) => id),
  ]);

  const centsByCategoryId = new Map<string, number>();
  for (const expense of expenses) {
    const { categoryId, quoteId, changeOrderId } = expense;
    const isCounted =
      countedCategoryIds.has(categoryId) ||
      countedRecordIds.has(quoteId) ||
      countedRecordIds.has(changeOrderId);
    if (!isCounted) {
      const previousCents = centsByCategoryId.get(categoryId) ?? 0;
      centsByCategoryId.set(
        categoryId,
        previousCents + getExpenseCents(expense),
      );
    }
  }

  const totals = [...centsByCategoryId].filter(([, cents]) => cents > 0);
  return {
    cents: sumCents(totals.map(([, cents]) => cents)),
    categoryIds: totals.map(([categoryId]) => categoryId),
  };
}
