import {
  buildEstimateLine,
  buildProject,
  buildQuote,
  catalogue,
} from '../../../../test/factories';
import { calculateEstimate } from '../../../shared/domain/estimate/calculateEstimate';

const buildLine = (categoryId, item, rateOverride) =>
  buildEstimateLine({ categoryId, item, rateOverride, quantityOverride: 1 });

export const vinylLine = buildLine('flooring', 'Vinyl', 4_000);
export const tileLine = buildLine('flooring', 'Tiles', 6_000);

/** Flooring $10,000, Painting $2,000 and Electrical $3,000. */
export const estimate = calculateEstimate({
  project: buildProject({
    categoryIds: ['flooring', 'painting', 'electrical'],
  }),
  lines: [
    vinylLine,
    tileLine,
    buildLine('painting', 'Walls', 2_000),
    buildLine('electrical', 'Points', 3_000),
  ],
  catalogue: { ...catalogue, benchmarks: [] },
});

export function buildItemisedQuote(amounts, overrides = {}) {
  const items = Object.entries(amounts).map(([categoryId, amount]) => ({
    categoryId,
    amount,
  }));
  return buildQuote({ items, ...overrides });
}
