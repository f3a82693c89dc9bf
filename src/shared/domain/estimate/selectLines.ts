import { createBenchmarkLine } from './createLine';
import type { Benchmark } from '../../api/catalogue';
import type { EstimateLine, Project } from '../../api/records';

export type ProjectScope = Pick<
  Project,
  'id' | 'propertyTypeId' | 'categoryIds'
>;

export interface LineSelection {
  /** The saved lines inside the scope and property type. */
  savedLines: EstimateLine[];
  /** Catalogue lines of the categories that have no saved line for this property type. */
  unsavedLines: EstimateLine[];
}

export function selectLines(
  project: ProjectScope,
  lines: readonly EstimateLine[],
  benchmarks: readonly Benchmark[],
): LineSelection {
  const categoryIds = new Set(project.categoryIds);
  const savedLines = lines.filter(
    line =>
      categoryIds.has(line.categoryId) &&
      (line.benchmarkId === null ||
        line.propertyTypeId === project.propertyTypeId),
  );
  const savedCategoryIds = new Set(
    savedLines
      .filter(line => line.benchmarkId !== null)
      .map(line => line.categoryId),
  );
  const unsavedLines = selectBenchmarks(project, benchmarks)
    .filter(benchmark => !savedCategoryIds.has(benchmark.categoryId))
    .map(benchmark => createBenchmarkLine(project.id, benchmark));
  return { savedLines, unsavedLines };
}

export function selectBenchmarks(
  project: ProjectScope,
  benchmarks: readonly Benchmark[],
): Benchmark[] {
  const categoryIds = new Set(project.categoryIds);
  return benchmarks.filter(
    benchmark =>
      benchmark.propertyTypeId === project.propertyTypeId &&
      categoryIds.has(benchmark.categoryId),
  );
}
