import { CENTS_PER_DOLLAR } from './cents';

export interface MoneyFormat {
  /** `auto` omits ".00"; `never` rounds half up to whole dollars. */
  decimals?: 'auto' | 'always' | 'never';
  /** Prefixes positive amounts with "+", for differences. */
  shouldShowPlus?: boolean;
}

const MINUS_SIGN = '\u2212';

/** Formats integer cents as "$1,200.50". Hermes' Intl output varies by OS. */
export function formatMoney(cents: number, format: MoneyFormat = {}): string {
  const { decimals = 'auto', shouldShowPlus = false } = format;
  const magnitude =
    decimals === 'never'
      ? Math.round(Math.abs(cents) / CENTS_PER_DOLLAR) * CENTS_PER_DOLLAR
      : Math.abs(cents);
  const digits = formatDigits(magnitude, decimals === 'always');
  const positiveSign = shouldShowPlus ? '+' : '';
  const sign = cents < 0 ? MINUS_SIGN : positiveSign;
  return `${magnitude === 0 ? '' : sign}$${groupThousands(digits)}`;
}

/** Formats non-negative cents as the initial text of an amount field: "1200.50". */
export function formatAmountInput(cents: number): string {
  return formatDigits(cents, false);
}

/** Inserts commas in the integer part of a decimal string. */
export function groupThousands(decimalText: string): string {
  return decimalText.replace(/^\d+/, integerPart =>
    integerPart.replace(/\B(?=(\d{3})+$)/g, ','),
  );
}

function formatDigits(cents: number, shouldKeepZeroCents: boolean): string {
  const dollars = Math.floor(cents / CENTS_PER_DOLLAR);
  const remainder = cents % CENTS_PER_DOLLAR;
  return remainder === 0 && !shouldKeepZeroCents
    ? String(dollars)
    : `${dollars}.${String(remainder).padStart(2, '0')}`;
}
