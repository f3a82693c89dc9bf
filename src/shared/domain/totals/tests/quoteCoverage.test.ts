import { buildQuote } from '../../../../../test/factories';
import type { Quote } from '../../../api/records';
import { splitAcrossQuote } from '../quoteCoverage';
import { ESTIMATE, PAINT, VINYL } from './fixtures';

/** Splits $1,000 across a quote whose items are the entries of `amounts`. */
function splitPayment(
  amounts: Record<string, number | null>,
  overrides: Partial<Quote> = {},
): number[] {
  const items = Object.entries(amounts).map(([categoryId, amount]) => ({
    categoryId,
    amount,
  }));
  return splitAcrossQuote(
    100000,
    buildQuote({ items, ...overrides }),
    ESTIMATE,
  ).map(share => share.cents);
}

describe('splitAcrossQuote', () => {
  it('follows the prices of the items, to the cent', () => {
    expect(splitPayment({ flooring: 2000, painting: 1000 })).toEqual([
      66667, 33333,
    ]);
  });

  it('gives nothing to an item that is included at no charge', () => {
    expect(splitPayment({ flooring: 2000, painting: null })).toEqual([
      100000, 0,
    ]);
  });

  it('weights a lump sum by the estimate', () => {
    expect(
      splitPayment({ flooring: null, painting: null }, { lumpSum: 30_000 }),
    ).toEqual([75000, 25000]);
  });

  it('weights a lump sum by the covered lines only', () => {
    const overrides = { lumpSum: 30_000, coveredLineIds: [VINYL.id, PAINT.id] };

    expect(splitPayment({ flooring: null, painting: null }, overrides)).toEqual(
      [55556, 44444],
    );
  });

  it('assigns a lump sum to the items without a price', () => {
    expect(
      splitPayment({ flooring: 6000, painting: null }, { lumpSum: 4000 }),
    ).toEqual([60000, 40000]);
  });

  it('spreads a lump sum over all items when each has a price', () => {
    expect(
      splitPayment({ flooring: 3000, painting: 3000 }, { lumpSum: 4000 }),
    ).toEqual([60000, 40000]);
  });

  it('splits a lump sum evenly when the estimate has none of its categories', () => {
    expect(
      splitPayment({ doors: null, glass: null }, { lumpSum: 4000 }),
    ).toEqual([50000, 50000]);
  });

  it('returns no shares for a quote without items', () => {
    expect(splitPayment({}, { lumpSum: 4000 })).toEqual([]);
  });
});
