import { formatArea, formatAreaRange, toSquareMetres } from '../floorArea';

describe('toSquareMetres', () => {
  it.each([
    [108, 10],
    [1001, 93],
    [10_764, 1000],
  ])('converts %p sq ft to %p m²', (areaSqft, areaSqm) => {
    expect(toSquareMetres(areaSqft, 'sqft')).toBe(areaSqm);
  });

  it('keeps square metres as typed', () => {
    expect(toSquareMetres(92.55, 'sqm')).toBe(92.55);
  });
});

describe('formatArea', () => {
  it('keeps the decimals of square metres', () => {
    expect(formatArea(92.9)).toBe('92.9\u00a0m²');
  });

  it('rounds square feet to a whole number', () => {
    expect(formatArea(93, 'sqft')).toBe('1,001\u00a0sq ft');
  });
});

describe('formatAreaRange', () => {
  it('names the unit once', () => {
    expect(formatAreaRange(85, 105, 'sqft')).toBe('915–\u20601,130\u00a0sq ft');
  });
});
