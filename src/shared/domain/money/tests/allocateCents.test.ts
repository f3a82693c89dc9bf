import fc from 'fast-check';

import { allocateCents } from '../allocateCents';
import { MAX_AMOUNT_CENTS, sumCents } from '../cents';

describe('allocateCents', () => {
  it('splits in proportion to the weights', () => {
    expect(allocateCents(10000, [20, 30, 50])).toEqual([2000, 3000, 5000]);
  });

  it('gives a leftover cent to the largest remainder', () => {
    expect(allocateCents(100, [1, 2])).toEqual([33, 67]);
  });

  it('breaks a tie in favour of the lower index', () => {
    expect(allocateCents(100, [1, 1, 1])).toEqual([34, 33, 33]);
  });

  it('gives nothing to a weight of 0', () => {
    expect(allocateCents(101, [0, 1, 1])).toEqual([0, 51, 50]);
  });

  it('splits evenly when every weight is 0', () => {
    expect(allocateCents(100, [0, 0])).toEqual([50, 50]);
  });

  it('negates the shares of a negative total', () => {
    expect(allocateCents(-100, [1, 0, 2])).toEqual([-33, 0, -67]);
  });

  it('throws when weights is empty', () => {
    expect(() => allocateCents(100, [])).toThrow('weights is empty');
  });

  it('returns shares that add up to the total', () => {
    const anyTotal = fc.integer({
      min: -MAX_AMOUNT_CENTS,
      max: MAX_AMOUNT_CENTS,
    });
    const anyWeights = fc.array(fc.nat(MAX_AMOUNT_CENTS), { minLength: 1 });
    fc.assert(
      fc.property(anyTotal, anyWeights, (totalCents, weights) => {
        expect(sumCents(allocateCents(totalCents, weights))).toBe(totalCents);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
