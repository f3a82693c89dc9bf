import type { QuoteDeviation } from './compareQuotes';
import { ESTIMATE_RANGE_PERCENT } from '../../../shared/domain/estimate/calculateEstimate';
import { groupThousands } from '../../../shared/domain/money/formatMoney';

/** "27% above" or "16% below". */
export function describeDeviation(percent: number): string {
  return `${groupThousands(String(Math.abs(percent)))}% ${percent > 0 ? 'above' : 'below'}`;
}

/** Relates a quote to the estimate for the work that it covers. */
export function describeAgainstEstimate({
  estimateCents,
  deviationPercent,
}: QuoteDeviation): string {
  if (deviationPercent !== null) {
    return `${describeDeviation(deviationPercent)} your estimate`;
  }
  return estimateCents > 0
    ? `Within ${ESTIMATE_RANGE_PERCENT}% of your estimate`
    : 'Not in your estimate';
}
