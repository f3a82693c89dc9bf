import { parse as parseUuid, v5 as createUuidV5 } from 'uuid';

import type { Benchmark } from '../../api/catalogue';
import type { EstimateLine } from '../../api/records';

const LINE_ID_NAMESPACE = parseUuid('6f1c1d0e-8a54-4c53-9d0b-3b7a5e2f41c8');

/** The fields of a benchmark that a saved line keeps a copy of. */
export type BenchmarkCopy = Omit<Benchmark, 'id' | 'source'>;

const UNEDITED_FIELDS = {
  quantityOverride: null,
  rateOverride: null,
  isExcluded: false,
  quantity: null,
  unitRate: null,
  amount: null,
};

export const LINE_DEFAULTS = {
  benchmarkId: null,
  propertyTypeId: null,
  order: 0,
  item: '',
  unit: 'lot',
  qtyPerSqm: 0,
  rateBudget: 0,
  rateStandard: 0,
  ratePremium: 0,
  ...UNEDITED_FIELDS,
} satisfies Partial<EstimateLine>;

/** Deterministic, so that two offline devices create the same record. */
export function getLineId(projectId: string, benchmarkId: string): string {
  return createUuidV5(`${projectId}:${benchmarkId}`, LINE_ID_NAMESPACE);
}

export function copyBenchmark(benchmark: Benchmark): BenchmarkCopy {
  return {
    propertyTypeId: benchmark.propertyTypeId,
    categoryId: benchmark.categoryId,
    order: benchmark.order,
    item: benchmark.item,
    unit: benchmark.unit,
    qtyPerSqm: benchmark.qtyPerSqm,
    rateBudget: benchmark.rateBudget,
    rateStandard: benchmark.rateStandard,
    ratePremium: benchmark.ratePremium,
  };
}

export function createBenchmarkLine(
  projectId: string,
  benchmark: Benchmark,
): EstimateLine {
  return {
    id: getLineId(projectId, benchmark.id),
    projectId,
    benchmarkId: benchmark.id,
    ...copyBenchmark(benchmark),
    ...UNEDITED_FIELDS,
  };
}

/** Returns a blank custom line. It has no benchmark values: its overrides become its quantity and rate. */
export function createCustomLine(
  fields: Pick<EstimateLine, 'id' | 'projectId' | 'categoryId' | 'order'>,
): EstimateLine {
  return { ...LINE_DEFAULTS, ...fields };
}
