import { formatAmountInput, formatMoney } from '../formatMoney';

describe('formatMoney', () => {
  it.each([
    [0, '$0'],
    [5, '$0.05'],
    [120000, '$1,200'],
    [120050, '$1,200.50'],
    [1000000000, '$10,000,000'],
    [-45000, '−$450'],
  ])('formats %p cents as %p', (cents, expected) => {
    expect(formatMoney(cents)).toBe(expected);
  });

  it('keeps zero cents when decimals is "always"', () => {
    expect(formatMoney(120000, { decimals: 'always' })).toBe('$1,200.00');
  });

  it('rounds half up when decimals is "never"', () => {
    expect(formatMoney(99950, { decimals: 'never' })).toBe('$1,000');
  });

  it('omits the sign of an amount that rounds to zero', () => {
    expect(formatMoney(-40, { decimals: 'never' })).toBe('$0');
  });

  it('prefixes a positive difference with a plus', () => {
    expect(formatMoney(200000, { shouldShowPlus: true })).toBe('+$2,000');
  });
});

describe('formatAmountInput', () => {
  it('omits the currency symbol and separators', () => {
    expect(formatAmountInput(120050)).toBe('1200.50');
  });
});
