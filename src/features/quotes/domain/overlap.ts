import type { Quote } from '../../../shared/api/records';
import type { Estimate } from '../../../shared/domain/estimate/calculateEstimate';
import { getCoveredLines } from '../../../shared/domain/totals/quoteCoverage';

/** Returns the ids of the covered lines, and of the quoted categories that have no line. */
function collectWorkIds(quote: Quote, estimate: Estimate): Set<string> {
  const lines = getCoveredLines(quote, estimate);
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

/** Partitions the quotes that are not withdrawn into groups connected by overlap, keeping their order. */
export function groupOverlappingQuotes(
  quotes: readonly Quote[],
  estimate: Estimate,
): Quote[][] {
  const groups: Quote[][] = [];
  let remaining = quotes.filter(quote => quote.status !== 'withdrawn');
  while (remaining[0]) {
    const members = new Set([remaining[0]]);
    // A Set's iterator also visits the members added during the loop.
    for (const member of members) {
      const candidates = remaining.filter(quote => !members.has(quote));
      listOverlappingQuotes(member, candidates, estimate).forEach(quote =>
        members.add(quote),
      );
    }
    groups.push(remaining.filter(quote => members.has(quote)));
    remaining = remaining.filter(quote => !members.has(quote));
  }
  return groups;
}
