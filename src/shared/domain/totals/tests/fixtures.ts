import { buildEstimateLine } from '../../../../../test/factories';
import { estimateFlat } from '../../estimate/tests/fixtures';
import {
  calculateTotals,
  type Totals,
  type TotalsInput,
} from '../calculateTotals';

export const TILES = buildEstimateLine({ item: 'Tiles', rateOverride: 14_000 });
export const VINYL = buildEstimateLine({ item: 'Vinyl', rateOverride: 10_000 });
export const PAINT = buildEstimateLine({
  item: 'Paint',
  categoryId: 'painting',
  rateOverride: 8000,
});

/** $32,000: Flooring $24,000 and Painting $8,000. */
export const ESTIMATE = estimateFlat({ lines: [TILES, VINYL, PAINT] });

export function totalProject(input: Partial<TotalsInput>): Totals {
  return calculateTotals({
    budgetSgd: null,
    estimate: ESTIMATE,
    expenses: [],
    vendors: [],
    changeOrders: [],
    quotes: [],
    ...input,
  });
}
