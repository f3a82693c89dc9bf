import { CENTS_PER_DOLLAR } from '../../../shared/domain/money/cents';
import { formatMoney } from '../../../shared/domain/money/formatMoney';

const MIN_ROUNDED_CENTS = 100 * CENTS_PER_DOLLAR;

/** From $100, rounds down to whole dollars, so that it never overstates `cents`. */
export function formatRemainingBudget(cents: number): string {
  return formatMoney(
    cents < MIN_ROUNDED_CENTS ? cents : cents - (cents % CENTS_PER_DOLLAR),
  );
}
