import Big from 'big.js';

import { groupThousands } from '../money/formatMoney';

/** Rounds half up to at most `decimalPlaces` and groups thousands: "1,001.5". */
export function formatDecimal(value: number, decimalPlaces = 2): string {
  return groupThousands(
    new Big(value).round(decimalPlaces, Big.roundHalfUp).toFixed(),
  );
}
