import Big from 'big.js';

import { groupThousands } from '../money/formatMoney';

const DECIMAL_PATTERN = /^([1-9]\d{0,2}(,\d{3})+|\d*)(\.\d*)?$/;

/** Parses a typed non-negative number such as "1,001" or "92.9". Returns null for other text. */
export function parseDecimal(text: string): number | null {
  const numberText = text.trim();
  return DECIMAL_PATTERN.test(numberText) && /\d/.test(numberText)
    ? Number(numberText.replaceAll(',', ''))
    : null;
}

/** Rounds half up to at most `decimalPlaces` and groups thousands: "1,001.5". */
export function formatDecimal(value: number, decimalPlaces = 2): string {
  return groupThousands(
    new Big(value).round(decimalPlaces, Big.roundHalfUp).toFixed(),
  );
}
