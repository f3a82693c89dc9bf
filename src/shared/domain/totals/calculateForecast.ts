import { calculateQuoteTotal } from './calculateQuoteTotal';
import { sumExpenseCents } from './expenseCents';
import { getCoveredLines } from './quoteCoverage';
import type { ChangeOrder, Expense, Quote } from '../../api/records';
import type { Estimate } from '../estimate/calculateEstimate';
import { sumCents, toCents } from '../money/cents';

/** Expense categories that no estimate line prices. */
const PURCHASE_CATEGORY_IDS = new Set([
  'appliances',
  'furniture',
  'fees',
  'other',
]);

export interface ForecastInput {
  estimate: Estimate;
  expenses: readonly Expense[];
  changeOrders: readonly ChangeOrder[];
  quotes: readonly Quote[];
}

export interface Forecast {
  estimateCents: number;
  /** The estimate lines that accepted quotes replace, each counted once. */
  replacedCents: number;
  acceptedQuotesCents: number;
  /** estimateCents − replacedCents + acceptedQuotesCents */
  plannedCents: number;
  approvedChangesCents: number;
  purchasesCents: number;
  /** plannedCents + approvedChangesCents + purchasesCents */
  totalCents: number;
}

/** The ids of the approved orders and accepted quotes. The forecast already counts an expense under one. */
export function collectCountedIds({
  changeOrders,
  quotes,
}: Pick<ForecastInput, 'changeOrders' | 'quotes'>): Set<string | null> {
  return new Set(
    [
      ...changeOrders.filter(order => order.status === 'approved'),
      ...quotes.filter(quote => quote.status === 'accepted'),
    ].map(record => record.id),
  );
}

export function calculateForecast({
  estimate,
  expenses,
  changeOrders,
  quotes,
}: ForecastInput): Forecast {
  const acceptedQuotes = quotes.filter(quote => quote.status === 'accepted');
  const replacedLines = new Set(
    acceptedQuotes.flatMap(quote => getCoveredLines(quote, estimate)),
  );
  const replacedCents = sumCents(
    [...replacedLines].map(line => line.amountCents),
  );
  const acceptedQuotesCents = sumCents(
    acceptedQuotes.map(quote => calculateQuoteTotal(quote).totalCents),
  );
  const plannedCents =
    estimate.totalCents - replacedCents + acceptedQuotesCents;

  const approvedOrders = changeOrders.filter(
    order => order.status === 'approved',
  );
  const approvedChangesCents = sumCents(
    approvedOrders.map(order => toCents(order.costDelta)),
  );

  const countedIds = collectCountedIds({ changeOrders, quotes });
  const purchasesCents = sumExpenseCents(
    expenses.filter(
      expense =>
        PURCHASE_CATEGORY_IDS.has(expense.categoryId) &&
        !countedIds.has(expense.changeOrderId) &&
        !countedIds.has(expense.quoteId),
    ),
  );

  return {
    estimateCents: estimate.totalCents,
    replacedCents,
    acceptedQuotesCents,
    plannedCents,
    approvedChangesCents,
    purchasesCents,
    totalCents: plannedCents + approvedChangesCents + purchasesCents,
  };
}
