/** What a screen reader says for each column of the comparison, since a bare figure has no context. */
import type {
  ComparedQuote,
  Comparison,
  ComparisonCell,
} from './compareQuotes';
import { describeDeviation } from './describeDeviation';
import type { QuoteNames } from './quoteNames';
import { formatMoney } from '../../../shared/domain/money/formatMoney';

function describeCell({
  coverage,
  cents,
  gapCents,
  deviationPercent,
}: ComparisonCell): string {
  const price = {
    priced: formatMoney(cents),
    included: 'included',
    left_out: 'left out',
  }[coverage];
  const isPartial = coverage !== 'left_out' && gapCents > 0;
  return [
    price,
    isPartial && 'part only',
    deviationPercent !== null &&
      `${describeDeviation(deviationPercent)} the estimate`,
  ]
    .filter(Boolean)
    .join(', ');
}

export function describeQuoteColumn(
  { quote, cells, totalCents, likeForLikeCents }: ComparedQuote,
  names: QuoteNames,
): string {
  return [
    names.getVendorName(quote),
    ...cells.map(
      cell =>
        `${names.getCategoryName(cell.categoryId)}: ${describeCell(cell)}`,
    ),
    `Quoted: ${formatMoney(totalCents)}`,
    `Like for like: ${formatMoney(likeForLikeCents)}`,
  ].join('. ');
}

export function describeEstimateColumn(
  comparison: Comparison,
  names: QuoteNames,
): string {
  return [
    'Estimate',
    ...comparison.categories.map(
      ({ categoryId, estimateCents }) =>
        `${names.getCategoryName(categoryId)}: ${formatMoney(estimateCents)}`,
    ),
    `Total: ${formatMoney(comparison.estimateCents)}`,
  ].join('. ');
}
