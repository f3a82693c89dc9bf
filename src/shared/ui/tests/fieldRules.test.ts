import {
  allowBlank,
  createAmountRule,
  createNameRule,
  createNumberRule,
  DATE_RULE,
} from '../form/fieldRules';

describe('createNameRule', () => {
  const rule = createNameRule('Enter a name', 3);

  test('refuses spaces alone', () => {
    expect(rule.safeParse('  ').error?.issues).toMatchObject([
      { message: 'Enter a name' },
    ]);
  });

  test('counts an emoji as one character', () => {
    expect(rule.parse(' 🏠🏠🏠 ')).toBe('🏠🏠🏠');
  });

  test('names the limit', () => {
    expect(rule.safeParse('four').error?.issues).toMatchObject([
      { message: 'Use at most 3 characters' },
    ]);
  });
});

describe('createNumberRule', () => {
  const rule = createNumberRule({ min: 0, max: 1000, decimalPlaces: 1 });

  test.each([
    [' 93 ', 93],
    ['1,000', 1000],
    ['.5', 0.5],
  ])('parses "%s"', (text, expected) => {
    expect(rule.parse(text)).toBe(expected);
  });

  test.each(['', '.', '-1', '1e2', '12,5', '1000.1'])(
    'refuses "%s" and names the range',
    text => {
      expect(rule.safeParse(text).error?.issues).toMatchObject([
        { message: 'Enter a number from 0 to 1,000' },
      ]);
    },
  );

  test('refuses extra decimal places', () => {
    expect(rule.safeParse('1.25').error?.issues).toMatchObject([
      { message: 'Use at most 1 decimal place' },
    ]);
  });
});

test('createAmountRule parses to SGD', () => {
  expect(createAmountRule().parse('S$ 1,200.50')).toBe(1200.5);
});

test('allowBlank parses blank text to null', () => {
  expect(allowBlank(createAmountRule()).parse(' ')).toBeNull();
});

test.each(['', '2027-02-30', '1899-12-31', '2200-01-01'])(
  'DATE_RULE refuses "%s"',
  date => {
    expect(DATE_RULE.safeParse(date).success).toBe(false);
  },
);
