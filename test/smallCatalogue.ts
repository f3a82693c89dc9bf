import { buildPlannedProject } from './buildPlannedProject';
import { catalogue } from './factories';
import { addCatalogueRoute } from './inMemoryApi/catalogueRoute';
import type { InMemoryApi } from './inMemoryApi/InMemoryApi';
import type { Benchmark, Catalogue } from '../src/shared/api/catalogue';
import type { EstimateLine, Project } from '../src/shared/api/records';
import { calculateEstimate } from '../src/shared/domain/estimate/calculateEstimate';

type Item = [
  categoryId: string,
  item: string,
  unit: Benchmark['unit'],
  qtyPerSqm: number,
  rates: [number, number, number],
];

const ITEMS: Item[] = [
  ['flooring', 'Vinyl flooring', 'sqm', 0.6, [50, 70, 120]],
  ['flooring', 'Skirting, per foot run', 'unit', 1.45, [2, 3.5, 6]],
  ['painting', 'Wall paint', 'sqm', 1, [15, 22, 30]],
  ['painting', 'Door frames', 'lot', 0, [200, 300, 450]],
  ['doors', 'Main door', 'lot', 0, [800, 1000, 2000]],
];

/** The real types and categories with five fixed benchmarks, so that tests can state amounts as literals. */
export const smallCatalogue: Catalogue = {
  ...catalogue,
  benchmarks: catalogue.propertyTypes.flatMap(({ id: propertyTypeId }) =>
    ITEMS.map(
      (
        [
          categoryId,
          item,
          unit,
          qtyPerSqm,
          [rateBudget, rateStandard, ratePremium],
        ],
        order,
      ) => ({
        id: `${propertyTypeId}.item_${order}`,
        propertyTypeId,
        categoryId,
        order,
        item,
        unit,
        qtyPerSqm,
        rateBudget,
        rateStandard,
        ratePremium,
        source:
          categoryId === 'flooring' ? 'Flooring price list' : 'Model estimate',
      }),
    ),
  ),
};

/** A `prepare` option for `renderApp`. */
export function serveSmallCatalogue({ api }: { api: InMemoryApi }): void {
  addCatalogueRoute(api, smallCatalogue);
}

/**
 * A 100 m² flat priced from `smallCatalogue`. With no overrides its lines are
 * $4,200, $508, $2,200 and $300, and its total is $7,208.
 */
export function buildSmallProject(
  overrides: Partial<Project> = {},
  vinylOverrides: Partial<EstimateLine> = {},
) {
  const records = buildPlannedProject({ floorAreaSqm: 100, ...overrides });
  const { unsavedLines } = calculateEstimate({
    project: records.project[0],
    lines: [],
    catalogue: smallCatalogue,
  });
  return {
    ...records,
    estimateLine: unsavedLines.map(line =>
      line.item === 'Vinyl flooring' ? { ...line, ...vinylOverrides } : line,
    ),
  };
}
