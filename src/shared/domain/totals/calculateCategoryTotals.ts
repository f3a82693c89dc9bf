import { getExpenseCents } from './expenseCents';
import { splitAcrossQuote } from './quoteCoverage';
import type { Expense, Quote } from '../../api/records';
import type { Estimate } from '../estimate/calculateEstimate';

export interface CategoryTotal {
  categoryId: string;
  committedCents: number;
  /** Null for a category outside the project's scope. */
  estimateCents: number | null;
}

/** Indexes the quotes whose payment stages are split across categories. */
export function indexItemisedQuotes(
  quotes: readonly Quote[],
): Map<string | null, Quote> {
  return new Map(
    quotes
      .filter(quote => quote.items.length > 0)
      .map(quote => [quote.id, quote]),
  );
}

/** Returns the categories that `expense` counts towards, for filtering a list by category. */
export function getExpenseCategoryIds(
  expense: Expense,
  itemisedQuotes: ReadonlyMap<string | null, Quote>,
): string[] {
  const quote = itemisedQuotes.get(expense.quoteId);
  return quote?.items.map(item => item.categoryId) ?? [expense.categoryId];
}

/** Returns every category in scope or with expenses, highest spend first. */
export function calculateCategoryTotals(
  expenses: readonly Expense[],
  quotes: readonly Quote[],
  estimate: Estimate,
): CategoryTotal[] {
  const itemisedQuotes = indexItemisedQuotes(quotes);
  const centsByCategoryId = new Map(
    estimate.categories.map(({ categoryId }) => [categoryId, 0]),
  );
  const centsByQuote = new Map<Quote, number>();
  for (const expense of expenses) {
    const quote = itemisedQuotes.get(expense.quoteId);
    if (quote === undefined) {
      addCents(centsByCategoryId, expense.categoryId, getExpenseCents(expense));
    } else {
      addCents(centsByQuote, quote, getExpenseCents(expense));
    }
  }

  // Splitting the sum of the stages rounds once, so a full schedule reproduces the quote's items.
  for (const [quote, stageCents] of centsByQuote) {
    for (const share of splitAcrossQuote(stageCents, quote, estimate)) {
      addCents(centsByCategoryId, share.categoryId, share.cents);
    }
  }

  const subtotalsById = new Map(
    estimate.categories.map(category => [
      category.categoryId,
      category.subtotalCents,
    ]),
  );
  return Array.from(centsByCategoryId, ([categoryId, committedCents]) => ({
    categoryId,
    committedCents,
    estimateCents: subtotalsById.get(categoryId) ?? null,
  })).sort((a, b) => b.committedCents - a.committedCents);
}

function addCents<Key>(
  totals: Map<Key, number>,
  key: Key,
  cents: number,
): void {
  totals.set(key, (totals.get(key) ?? 0) + cents);
}
