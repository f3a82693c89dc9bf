import { priceLine, type PricedLine, type PricingInput } from './priceLine';
import { selectLines, type ProjectScope } from './selectLines';
import type { Tier } from './tiers';
import type { Catalogue } from '../../api/catalogue';
import type { EstimateLine } from '../../api/records';
import { CENTS_PER_DOLLAR, sumCents } from '../money/cents';

export const ESTIMATE_RANGE_PERCENT = 10;

export interface EstimateInput {
  project: ProjectScope & PricingInput;
  /** Every saved line of the project, including those outside its scope. */
  lines: readonly EstimateLine[];
  catalogue: Pick<Catalogue, 'benchmarks' | 'workCategories'>;
}

export interface EstimateCategory {
  categoryId: string;
  lines: PricedLine[];
  subtotalCents: number;
  hasBenchmark: boolean;
}

export interface Estimate {
  /** Every category in scope, in catalogue order. */
  categories: EstimateCategory[];
  /** The lines of `categories`. A saved line that is absent here has amount 0. */
  lines: PricedLine[];
  /** Lines taken from the catalogue, which the next edit of the estimate must save. */
  unsavedLines: EstimateLine[];
  totalCents: number;
  lowCents: number;
  highCents: number;
  tierTotalCents: Record<Tier, number>;
}

export function calculateEstimate({
  project,
  lines,
  catalogue,
}: EstimateInput): Estimate {
  const { savedLines, unsavedLines } = selectLines(
    project,
    lines,
    catalogue.benchmarks,
  );
  const pricedLines = [...savedLines, ...unsavedLines]
    .map(line => priceLine(line, project))
    .sort(compareLines);
  const categories = sortCategoryIds(project.categoryIds, catalogue).map(
    categoryId => buildCategory(categoryId, pricedLines),
  );
  const sumTier = (tier: Tier): number =>
    sumCents(pricedLines.map(line => line.tierAmountCents[tier]));
  const tierTotalCents = {
    budget: sumTier('budget'),
    standard: sumTier('standard'),
    premium: sumTier('premium'),
  };
  const totalCents = tierTotalCents[project.tier];
  return {
    categories,
    lines: categories.flatMap(category => category.lines),
    unsavedLines,
    totalCents,
    lowCents: scaleToDollars(totalCents, 100 - ESTIMATE_RANGE_PERCENT),
    highCents: scaleToDollars(totalCents, 100 + ESTIMATE_RANGE_PERCENT),
    tierTotalCents,
  };
}

function buildCategory(
  categoryId: string,
  pricedLines: PricedLine[],
): EstimateCategory {
  const lines = pricedLines.filter(
    line => line.record.categoryId === categoryId,
  );
  return {
    categoryId,
    lines,
    subtotalCents: sumCents(lines.map(line => line.amountCents)),
    hasBenchmark: lines.some(line => !line.isCustom),
  };
}

/** Custom lines follow benchmark lines. The id makes the order equal on every device. */
function compareLines(a: PricedLine, b: PricedLine): number {
  return (
    Number(a.isCustom) - Number(b.isCustom) ||
    a.record.order - b.record.order ||
    (a.id < b.id ? -1 : 1)
  );
}

/** A category that the catalogue no longer lists sorts last. */
function sortCategoryIds(
  categoryIds: readonly string[],
  { workCategories }: EstimateInput['catalogue'],
): string[] {
  const orderById = new Map(workCategories.map(({ id, order }) => [id, order]));
  const getOrder = (id: string): number =>
    orderById.get(id) ?? Number.MAX_SAFE_INTEGER;
  return [...new Set(categoryIds)].sort((a, b) => getOrder(a) - getOrder(b));
}

function scaleToDollars(cents: number, percent: number): number {
  return (
    Math.round((cents * percent) / (100 * CENTS_PER_DOLLAR)) * CENTS_PER_DOLLAR
  );
}
