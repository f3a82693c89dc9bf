import type { Quote } from '../../../shared/api/records';
import {
  ESTIMATE_RANGE_PERCENT,
  type Estimate,
} from '../../../shared/domain/estimate/calculateEstimate';
import { sumCents } from '../../../shared/domain/money/cents';
import { calculateQuoteTotal } from '../../../shared/domain/totals/calculateQuoteTotal';
import {
  getCoveredLines,
  splitAcrossQuote,
  sumCategoryCents,
} from '../../../shared/domain/totals/quoteCoverage';

export interface ComparisonCell {
  categoryId: string;
  coverage: 'priced' | 'included' | 'left_out';
  /** The category's price after discount and GST; 0 unless it is `priced`. */
  cents: number;
  /** The estimate for work that another quote covers and this one does not. */
  gapCents: number;
  /** Signed difference from the estimate of the same work, if beyond ±10%. */
  deviationPercent: number | null;
}

export interface ComparedQuote {
  quote: Quote;
  /** One for each of the comparison's categories, in the same order. */
  cells: ComparisonCell[];
  totalCents: number;
  gapCents: number;
  /** totalCents + gapCents */
  likeForLikeCents: number;
  deviationPercent: number | null;
}

export interface Comparison {
  categories: { categoryId: string; estimateCents: number }[];
  estimateCents: number;
  quotes: ComparedQuote[];
}

export interface QuoteDeviation {
  /** The estimate for the work that the quote covers. */
  estimateCents: number;
  deviationPercent: number | null;
}

function findDeviationPercent(
  cents: number,
  estimateCents: number,
): number | null {
  const difference = cents - estimateCents;
  const isBeyondRange =
    estimateCents > 0 &&
    Math.abs(difference) * 100 > estimateCents * ESTIMATE_RANGE_PERCENT;
  return isBeyondRange ? Math.round((difference * 100) / estimateCents) : null;
}

function compareQuote(
  quote: Quote,
  { categories, estimateCents }: Omit<Comparison, 'quotes'>,
  estimate: Estimate,
): ComparedQuote {
  const { totalCents } = calculateQuoteTotal(quote);
  const coveredLines = getCoveredLines(quote, estimate);
  const shares = splitAcrossQuote(totalCents, quote, estimate);

  const cells = categories.map(
    ({ categoryId, estimateCents: categoryCents }): ComparisonCell => {
      const index = quote.items.findIndex(
        item => item.categoryId === categoryId,
      );
      const coveredCents = sumCategoryCents(coveredLines, categoryId);
      const cell = {
        categoryId,
        cents: 0,
        gapCents: categoryCents - coveredCents,
        deviationPercent: null,
      };
      if (index === -1) {
        return { ...cell, coverage: 'left_out' };
      }
      if (quote.items[index]?.amount === null) {
        return { ...cell, coverage: 'included' };
      }
      const cents = shares[index]?.cents ?? 0;
      return {
        ...cell,
        coverage: 'priced',
        cents,
        deviationPercent: findDeviationPercent(cents, coveredCents),
      };
    },
  );

  const gapCents = sumCents(cells.map(cell => cell.gapCents));
  const likeForLikeCents = totalCents + gapCents;
  return {
    quote,
    cells,
    totalCents,
    gapCents,
    likeForLikeCents,
    deviationPercent: findDeviationPercent(likeForLikeCents, estimateCents),
  };
}

/** Sets `quotes` beside the estimate, over the work that any of them covers. */
export function compareQuotes(
  quotes: readonly Quote[],
  estimate: Estimate,
): Comparison {
  const coveredLines = [
    ...new Set(quotes.flatMap(quote => getCoveredLines(quote, estimate))),
  ];
  const quotedIds = new Set(
    quotes.flatMap(quote => quote.items.map(item => item.categoryId)),
  );
  // Categories in scope keep the estimate's order, and the others follow.
  const orderedIds = new Set([
    ...estimate.categories.map(category => category.categoryId),
    ...quotedIds,
  ]);
  const categories = [...orderedIds]
    .filter(categoryId => quotedIds.has(categoryId))
    .map(categoryId => ({
      categoryId,
      estimateCents: sumCategoryCents(coveredLines, categoryId),
    }));
  const baseline = {
    categories,
    estimateCents: sumCents(categories.map(category => category.estimateCents)),
  };
  return {
    ...baseline,
    quotes: quotes.map(quote => compareQuote(quote, baseline, estimate)),
  };
}

export function calculateDeviation(
  quote: Quote,
  estimate: Estimate,
): QuoteDeviation {
  const { estimateCents } = compareQuotes([quote], estimate);
  const { totalCents } = calculateQuoteTotal(quote);
  return {
    estimateCents,
    deviationPercent: findDeviationPercent(totalCents, estimateCents),
  };
}

/** Returns the lowest first. */
export function sortByLikeForLike(
  quotes: readonly ComparedQuote[],
): ComparedQuote[] {
  return [...quotes].sort((a, b) => a.likeForLikeCents - b.likeForLikeCents);
}
