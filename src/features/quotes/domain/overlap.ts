import type { Quote } from '../../../shared/api/records';
import type { Estimate } from '../../../shared/domain/estimate/calculateEstimate';
import { getCoveredLines } from '../../../shared/domain/totals/quoteCoverage';

/** Returns the ids of the covered lines, and of the quoted categories that have no line. */
function collectWorkIds(quote: Quote, estimate: Estimate): Set<string> {
  const lines = getCoveredLines(quote, estimate).filter(
    line => !line.record.isExcluded,
  );
  const categoryIds = quote.items
    .map(item => item.categoryId)
    .filter(
      categoryId => !lines.some(line => line.record.categoryId === categoryId),
    );
  return new Set([...lines.map(line => line.id), ...categoryIds]);
}

/** Lists the other quotes, withdrawn ones aside, that price some of the same work as `quote`. */
export function listOverlappingQuotes(
  quote: Quote,
  quotes: readonly Quote[],
  estimate: Estimate,
): Quote[] {
  const workIds = collectWorkIds(quote, estimate);
  return quotes.filter(
    other =>
      other.id !== quote.id &&
      other.status !== 'withdrawn' &&
      [...collectWorkIds(other, estimate)].some(id => workIds.has(id)),
  );
}

export type QuoteGroup = [Quote, ...Quote[]];

/** Partitions the quotes that are not withdrawn into groups connected by overlap, keeping their order. */
export function groupOverlappingQuotes(
  quotes: readonly Quote[],
  estimate: Estimate,
): QuoteGroup[] {
  const [firstQuote, ...otherQuotes] = quotes.filter(
    quote => quote.status !== 'withdrawn',
  );
  if (!firstQuote) {
    return [];
  }
  const members = new Set([firstQuote]);
  // A Set's iterator also visits the members added during the loop.
  for (const member of members) {
    const candidates = otherQuotes.filter(quote => !members.has(quote));
    listOverlappingQuotes(member, candidates, estimate).forEach(quote =>
      members.add(quote),
    );
  }
  return [
    [firstQuote, ...otherQuotes.filter(quote => members.has(quote))],
    ...groupOverlappingQuotes(
      otherQuotes.filter(quote => !members.has(quote)),
      estimate,
    ),
  ];
}
