import type { EstimateLine } from '../../../shared/api/records';
import type { Estimate } from '../../../shared/domain/estimate/calculateEstimate';

/** The catalogue appends a lot's count, which differs by property type: "Bedroom door (3)". */
const LOT_COUNT_SUFFIX = / \(\d+\)$/;

function getUncountedName(line: EstimateLine): string {
  return line.item.replace(LOT_COUNT_SUFFIX, '');
}

function listBenchmarkLines(estimate: Estimate): EstimateLine[] {
  return estimate.lines.filter(line => !line.isCustom).map(line => line.record);
}

/**
 * Returns the ids that a quote must add to `coveredLineIds` when the property
 * type changes, since line ids differ by type. A line of `nextEstimate` is
 * covered if the same item was, or if its whole category was.
 */
export function findNewlyCoveredLineIds(
  coveredLineIds: readonly string[],
  estimate: Estimate,
  nextEstimate: Estimate,
): string[] {
  const lines = listBenchmarkLines(estimate);
  const isCovered = (line: EstimateLine) => coveredLineIds.includes(line.id);

  function shouldCover(nextLine: EstimateLine): boolean {
    const categoryLines = lines.filter(
      line => line.categoryId === nextLine.categoryId,
    );
    const counterpart = categoryLines.find(
      line => getUncountedName(line) === getUncountedName(nextLine),
    );
    return counterpart
      ? isCovered(counterpart)
      : categoryLines.length > 0 && categoryLines.every(isCovered);
  }

  return listBenchmarkLines(nextEstimate)
    .filter(line => !isCovered(line) && shouldCover(line))
    .map(line => line.id);
}
