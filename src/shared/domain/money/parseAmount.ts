import { CENTS_PER_DOLLAR, MAX_AMOUNT_CENTS } from './cents';
import { formatMoney } from './formatMoney';

export type ParsedAmount = { cents: number } | { error: string };

const CURRENCY_PREFIX = /^(S?\$|SGD)\s*/i;
const MINUS_PREFIX = /^[-\u2212]/;
const NUMBER_PARTS = /^([\d,]*)(?:\.(\d*))?$/;
const GROUPED_THOUSANDS = /^[1-9]\d{0,2}(,\d{3})+$/;

/** Parses typed or pasted SGD. An `error` is worded for display beside the field. */
export function parseAmount(
  text: string,
  { shouldAllowZero = false }: { shouldAllowZero?: boolean } = {},
): ParsedAmount {
  const numberText = text.trim().replace(CURRENCY_PREFIX, '');
  if (numberText === '') {
    return { error: 'Enter an amount' };
  }
  if (MINUS_PREFIX.test(numberText)) {
    return { error: "The amount can't be negative" };
  }

  const parts = NUMBER_PARTS.exec(numberText);
  if (parts === null || !/\d/.test(numberText)) {
    return { error: 'Use digits only, like 1,200.50' };
  }
  const [, dollars = '', fraction = ''] = parts;
  if (dollars.includes(',') && !GROUPED_THOUSANDS.test(dollars)) {
    return { error: 'Use a full stop for cents and commas for thousands' };
  }
  if (fraction.length > 2) {
    return { error: 'Use at most 2 decimal places' };
  }

  const cents =
    Number(dollars.replaceAll(',', '')) * CENTS_PER_DOLLAR +
    Number(fraction.padEnd(2, '0'));
  if (cents === 0 && !shouldAllowZero) {
    return { error: 'The amount must be more than $0' };
  }
  if (cents > MAX_AMOUNT_CENTS) {
    return {
      error: `The most you can enter is ${formatMoney(MAX_AMOUNT_CENTS)}`,
    };
  }
  return { cents };
}
