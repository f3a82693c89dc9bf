import type { Quote } from '../../api/records';
import type { Estimate } from '../estimate/calculateEstimate';
import type { PricedLine } from '../estimate/priceLine';
import { allocateCents } from '../money/allocateCents';
import { sumCents, toCents } from '../money/cents';

export interface CategoryShare {
  categoryId: string;
  cents: number;
}

type QuoteCoverage = Pick<Quote, 'items' | 'coveredLineIds'>;

/** Returns the estimate lines that `quote` replaces once it is accepted. */
export function getCoveredLines(
  quote: QuoteCoverage,
  estimate: Estimate,
): PricedLine[] {
  if (quote.coveredLineIds === null) {
    const categoryIds = new Set(quote.items.map(item => item.categoryId));
    return estimate.lines.filter(line =>
      categoryIds.has(line.record.categoryId),
    );
  }
  const lineIds = new Set(quote.coveredLineIds);
  return estimate.lines.filter(line => lineIds.has(line.id));
}

export function sumCategoryCents(
  lines: readonly PricedLine[],
  categoryId: string,
): number {
  return sumCents(
    lines
      .filter(line => line.record.categoryId === categoryId)
      .map(line => line.amountCents),
  );
}

/**
 * Splits `totalCents` (a payment, or the quote's own total) across the quote's
 * items in proportion to their prices, to the cent. Returns one share for each
 * item, so none for a quote without items.
 */
export function splitAcrossQuote(
  totalCents: number,
  quote: QuoteCoverage & Pick<Quote, 'lumpSum'>,
  estimate: Estimate,
): CategoryShare[] {
  if (quote.items.length === 0) {
    return [];
  }
  const lumpSumShares = allocateCents(
    toCents(quote.lumpSum ?? 0),
    getLumpSumWeights(quote, estimate),
  );
  const itemPrices = quote.items.map(
    (item, index) => toCents(item.amount ?? 0) + (lumpSumShares[index] ?? 0),
  );
  const shares = allocateCents(totalCents, itemPrices);
  return quote.items.map(({ categoryId }, index) => ({
    categoryId,
    cents: shares[index] ?? 0,
  }));
}

/**
 * A lump sum pays for the items without an amount (all items, if each has one),
 * weighted by their covered estimate lines, or evenly if those are all 0.
 */
function getLumpSumWeights(quote: QuoteCoverage, estimate: Estimate): number[] {
  const coveredLines = getCoveredLines(quote, estimate);
  const isFullyItemised = quote.items.every(item => item.amount !== null);
  const evenWeights = quote.items.map(item =>
    isFullyItemised || item.amount === null ? 1 : 0,
  );
  const estimateWeights = quote.items.map((item, index) =>
    evenWeights[index] === 0
      ? 0
      : sumCategoryCents(coveredLines, item.categoryId),
  );
  return sumCents(estimateWeights) > 0 ? estimateWeights : evenWeights;
}
