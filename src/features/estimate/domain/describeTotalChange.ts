import { formatMoney } from '../../../shared/domain/money/formatMoney';

/** "Estimate changes from $5,000 to $6,200", or "Estimate stays at $5,000". */
export function describeTotalChange(
  currentCents: number,
  nextCents: number,
): string {
  return currentCents === nextCents
    ? `Estimate stays at ${formatMoney(currentCents)}`
    : `Estimate changes from ${formatMoney(currentCents)} to ${formatMoney(nextCents)}`;
}
