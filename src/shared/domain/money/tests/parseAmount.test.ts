import fc from 'fast-check';

import { MAX_AMOUNT_CENTS } from '../cents';
import { formatAmountInput, formatMoney } from '../formatMoney';
import { parseAmount } from '../parseAmount';

describe('parseAmount', () => {
  it.each([
    ['19.99', 1999],
    ['1,200', 120000],
    ['$1,200.50', 120050],
    ['S$ 1200', 120000],
    ['1200.', 120000],
    ['.5', 50],
    ['  42.10  ', 4210],
    ['10,000,000.00', 1000000000],
  ])('accepts %p', (text, cents) => {
    expect(parseAmount(text)).toEqual({ cents });
  });

  it.each([
    ['', 'Enter an amount'],
    ['$', 'Enter an amount'],
    ['12,50', 'Use a full stop for cents and commas for thousands'],
    ['0,500', 'Use a full stop for cents and commas for thousands'],
    ['1.234', 'Use at most 2 decimal places'],
    ['1e3', 'Use digits only, like 1,200.50'],
    ['.', 'Use digits only, like 1,200.50'],
    ['0', 'The amount must be more than $0'],
    ['-5', "The amount can't be negative"],
    ['10000000.01', 'The most you can enter is $10,000,000'],
  ])('refuses %p and names the cause', (text, error) => {
    expect(parseAmount(text)).toEqual({ error });
  });

  it('accepts 0 when shouldAllowZero is set', () => {
    expect(parseAmount('0', { shouldAllowZero: true })).toEqual({ cents: 0 });
  });

  it.each([formatMoney, formatAmountInput])('inverts %p', formatCents => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: MAX_AMOUNT_CENTS }), cents => {
        expect(parseAmount(formatCents(cents))).toEqual({ cents });
      }),
      { seed: 1 },
    );
  });
});
