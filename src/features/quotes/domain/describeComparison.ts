import {
  type ComparedQuote,
  type Comparison,
  sortByLikeForLike,
} from './compareQuotes';
import type { QuoteNames } from './quoteNames';
import { formatMoney } from '../../../shared/domain/money/formatMoney';

interface Finding {
  tone: 'warning' | 'success';
  title: string;
  message: string;
}

const formatDollars = (cents: number): string =>
  formatMoney(cents, { decimals: 'never' });

function describeGap(
  compared: ComparedQuote,
  others: ComparedQuote[],
  names: QuoteNames,
): Finding[] {
  const missingIds = compared.cells
    .filter(cell => cell.coverage === 'left_out' || cell.gapCents > 0)
    .map(cell => cell.categoryId);
  if (missingIds.length === 0) {
    return [];
  }
  const savingCents =
    Math.min(...others.map(other => other.totalCents)) - compared.totalCents;
  const isPartial = compared.cells.some(
    cell => cell.coverage !== 'left_out' && cell.gapCents > 0,
  );
  const lead =
    savingCents > 0
      ? `looks ${formatDollars(savingCents)} cheaper, but leaves`
      : 'leaves';
  const cost =
    compared.gapCents > 0
      ? `That adds about ${formatDollars(compared.gapCents)}. `
      : '';
  return [
    {
      tone: 'warning',
      title: `${names.getVendorName(compared.quote)} ${lead} out ${isPartial ? 'work in ' : ''}${names.describeCategories(missingIds)}.`,
      message: `${cost}Ask them to price it.`,
    },
  ];
}

function describeLowest({ quotes }: Comparison, names: QuoteNames): Finding[] {
  const [lowest, next] = sortByLikeForLike(quotes);
  if (!lowest || !next || lowest.likeForLikeCents === next.likeForLikeCents) {
    return [];
  }
  return [
    {
      tone: 'success',
      title: `${names.getVendorName(lowest.quote)} is lowest like for like.`,
      message: `${formatDollars(next.likeForLikeCents - lowest.likeForLikeCents)} below ${names.getVendorName(next.quote)} for the same work.`,
    },
  ];
}

/** Returns the conclusions that a homeowner should draw, warnings first. */
export function describeComparison(
  comparison: Comparison,
  names: QuoteNames,
): Finding[] {
  const { quotes } = comparison;
  return [
    ...quotes.flatMap(compared =>
      describeGap(
        compared,
        quotes.filter(other => other !== compared),
        names,
      ),
    ),
    ...describeLowest(comparison, names),
  ];
}
