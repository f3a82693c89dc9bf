import type { EstimateCategory } from '../../../shared/domain/estimate/calculateEstimate';

function sumBenchmarkCost(
  { lines }: EstimateCategory,
  floorAreaSqm: number,
): number {
  return lines.reduce((sum, { record }) => {
    const quantity =
      record.unit === 'lot' ? 1 : record.qtyPerSqm * floorAreaSqm;
    return sum + quantity * record.rateStandard;
  }, 0);
}

/**
 * Returns the costliest category first. It compares the Standard benchmarks and
 * not the subtotals, so that no category moves when the user edits a line or the tier.
 */
export function sortByBenchmarkCost(
  categories: readonly EstimateCategory[],
  floorAreaSqm: number,
): EstimateCategory[] {
  return categories
    .map(category => ({
      category,
      cost: sumBenchmarkCost(category, floorAreaSqm),
    }))
    .sort((a, b) => b.cost - a.cost)
    .map(({ category }) => category);
}
