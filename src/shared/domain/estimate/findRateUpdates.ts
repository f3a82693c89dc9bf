import {
  copyBenchmark,
  createBenchmarkLine,
  type BenchmarkCopy,
} from './createLine';
import {
  selectBenchmarks,
  selectLines,
  type ProjectScope,
} from './selectLines';
import type { Benchmark } from '../../api/catalogue';
import type { EstimateLine } from '../../api/records';

export interface LineUpdate {
  id: string;
  fields: Partial<BenchmarkCopy & Pick<EstimateLine, 'isExcluded'>>;
}

export interface RateUpdates {
  created: EstimateLine[];
  updated: LineUpdate[];
}

/**
 * Returns the changes that bring the saved lines in scope up to the catalogue,
 * or null if they are current. Overrides and exclusions are kept.
 */
export function findRateUpdates(
  project: ProjectScope,
  lines: readonly EstimateLine[],
  benchmarks: readonly Benchmark[],
): RateUpdates | null {
  const { savedLines, unsavedLines } = selectLines(project, lines, benchmarks);
  const latestBenchmarks = selectBenchmarks(project, benchmarks);
  const benchmarkById = new Map<string | null, Benchmark>(
    benchmarks.map(benchmark => [benchmark.id, benchmark]),
  );
  const knownBenchmarkIds = new Set(
    [...lines, ...unsavedLines].map(line => line.benchmarkId),
  );

  const created = latestBenchmarks
    .filter(benchmark => !knownBenchmarkIds.has(benchmark.id))
    .map(benchmark => createBenchmarkLine(project.id, benchmark));
  const updated = savedLines
    .filter(line => line.benchmarkId !== null)
    .flatMap(
      line => findLineUpdate(line, benchmarkById.get(line.benchmarkId)) ?? [],
    );
  return created.length + updated.length > 0 ? { created, updated } : null;
}

/** Returns `lines` as they are after `updates`, for a preview of the new total. */
export function applyRateUpdates(
  lines: readonly EstimateLine[],
  { created, updated }: RateUpdates,
): EstimateLine[] {
  const fieldsById = new Map(updated.map(({ id, fields }) => [id, fields]));
  return [
    ...lines.map(line => ({ ...line, ...fieldsById.get(line.id) })),
    ...created,
  ];
}

function findLineUpdate(
  line: EstimateLine,
  benchmark: Benchmark | undefined,
): LineUpdate | null {
  if (benchmark === undefined) {
    // Deletion is final and the id is deterministic, so a withdrawn benchmark's
    // line is excluded instead. One that the user has priced stays.
    const shouldExclude = !line.isExcluded && line.rateOverride === null;
    return shouldExclude ? { id: line.id, fields: { isExcluded: true } } : null;
  }
  const fields = copyBenchmark(benchmark);
  const fieldNames = Object.keys(fields) as (keyof BenchmarkCopy)[];
  // A new position alone is not worth asking the user about.
  const isOutdated = fieldNames.some(
    name => name !== 'order' && fields[name] !== line[name],
  );
  return isOutdated ? { id: line.id, fields } : null;
}
