import fc from 'fast-check';

import { MAX_AMOUNT_CENTS, toCents, toSgd } from '../cents';

describe('toCents', () => {
  it('converts an amount that binary floats cannot hold', () => {
    expect(toCents(19.99)).toBe(1999);
  });

  it('inverts toSgd for every permitted amount', () => {
    const anyCents = fc.integer({
      min: -MAX_AMOUNT_CENTS,
      max: MAX_AMOUNT_CENTS,
    });
    fc.assert(
      fc.property(anyCents, cents => {
        expect(toCents(toSgd(cents))).toBe(cents);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});
