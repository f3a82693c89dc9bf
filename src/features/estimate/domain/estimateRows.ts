import type { EstimateCategory } from '../../../shared/domain/estimate/calculateEstimate';
import type { PricedLine } from '../../../shared/domain/estimate/priceLine';
import {
  getRowPosition,
  type RowPosition,
} from '../../../shared/ui/rowPosition';

type RowContent =
  | {
      kind: 'category';
      key: string;
      category: EstimateCategory;
      isExpanded: boolean;
    }
  | { kind: 'line'; key: string; line: PricedLine }
  | { kind: 'noBenchmark'; key: string; categoryId: string };

export type EstimateRow = RowContent & { position: RowPosition };

function listCategoryBody({
  categoryId,
  hasBenchmark,
  lines,
}: EstimateCategory): RowContent[] {
  const lineRows = lines.map((line): RowContent => ({
    kind: 'line',
    key: line.id,
    line,
  }));
  return hasBenchmark
    ? lineRows
    : [
        ...lineRows,
        { kind: 'noBenchmark', key: `${categoryId}:noBenchmark`, categoryId },
      ];
}

/** Flattens the categories into the rows of one virtualised list; each category is a card. */
export function listEstimateRows(
  categories: readonly EstimateCategory[],
  collapsedIds: readonly string[],
): EstimateRow[] {
  return categories.flatMap(category => {
    const isExpanded = !collapsedIds.includes(category.categoryId);
    const rows: RowContent[] = [
      { kind: 'category', key: category.categoryId, category, isExpanded },
      ...(isExpanded ? listCategoryBody(category) : []),
    ];
    return rows.map((row, index) => ({
      ...row,
      position: getRowPosition(index, rows.length),
    }));
  });
}
