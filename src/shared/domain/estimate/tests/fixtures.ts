import { buildProject, catalogue } from '../../../../../test/factories';
import type { Benchmark } from '../../../api/catalogue';
import type { EstimateLine, Project } from '../../../api/records';
import { calculateEstimate, type Estimate } from '../calculateEstimate';
import { createBenchmarkLine } from '../createLine';

/** Flooring for a 4-room flat: 1 m² per m² at $40, $50 or $80. */
export function buildBenchmark(overrides: Partial<Benchmark> = {}): Benchmark {
  return {
    id: 'vinyl',
    propertyTypeId: 'hdb_4_room',
    categoryId: 'flooring',
    order: 0,
    item: 'Vinyl flooring',
    unit: 'sqm',
    qtyPerSqm: 1,
    rateBudget: 40,
    rateStandard: 50,
    ratePremium: 80,
    source: 'Price list, 2026',
    ...overrides,
  };
}

export function buildSavedLine(
  benchmark: Benchmark,
  overrides: Partial<EstimateLine> = {},
): EstimateLine {
  return { ...createBenchmarkLine(buildProject().id, benchmark), ...overrides };
}

interface EstimateOptions {
  project?: Partial<Project>;
  lines?: EstimateLine[];
  benchmarks?: Benchmark[];
}

/** Estimates a 5-year-old, 90 m² 4-room flat at Standard, with Flooring and Painting in scope. */
export function estimateFlat({
  project,
  lines = [],
  benchmarks = [],
}: EstimateOptions): Estimate {
  return calculateEstimate({
    project: buildProject(project),
    lines,
    catalogue: { ...catalogue, benchmarks },
  });
}
