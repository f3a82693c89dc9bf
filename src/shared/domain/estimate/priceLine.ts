import { getAgeFactor } from './ageFactor';
import type { Tier } from './tiers';
import type { EstimateLine, Project } from '../../api/records';
import { CENTS_PER_DOLLAR } from '../money/cents';

export type PricingInput = Pick<Project, 'ageYears' | 'floorAreaSqm' | 'tier'>;

export interface PricedLine {
  id: string;
  record: EstimateLine;
  quantity: number;
  /** SGD per unit at the project's tier, before the age factor. */
  unitRate: number;
  /** 1 on a rate that the user typed, which is already a price for this property. */
  ageFactor: number;
  /** Whole dollars, in cents; 0 on an excluded line. */
  amountCents: number;
  tierAmountCents: Record<Tier, number>;
  isCustom: boolean;
  /** True for a benchmark line with a quantity or rate override. */
  isOverridden: boolean;
}

const RATE_FIELDS = {
  budget: 'rateBudget',
  standard: 'rateStandard',
  premium: 'ratePremium',
} as const;

// Factors are BigInt counts of millionths, which is exact for up to 6 decimal
// places. big.js is too slow here without a JIT: see benchmarks/estimate.bench.ts.
const SCALE = 1_000_000;
/** One dollar, as a product of four factors. */
const SCALED_DOLLAR = BigInt(SCALE * SCALE) * BigInt(SCALE * SCALE);

function toMillionths(value: number): bigint {
  return BigInt(Math.round(value * SCALE));
}

/** Returns the two factors of the line's quantity. */
function getQuantityFactors(
  record: EstimateLine,
  floorAreaSqm: number,
): [number, number] {
  if (record.unit === 'lot') {
    return [1, 1];
  }
  return record.quantityOverride === null
    ? [record.qtyPerSqm, floorAreaSqm]
    : [record.quantityOverride, 1];
}

/** Computes quantity × rate × age factor exactly, then rounds half up to dollars. */
export function priceLine(
  record: EstimateLine,
  project: PricingInput,
): PricedLine {
  const [baseQuantity, multiplier] = getQuantityFactors(
    record,
    project.floorAreaSqm,
  );
  const scaledQuantity = toMillionths(baseQuantity) * toMillionths(multiplier);
  const ageFactor =
    record.rateOverride === null ? getAgeFactor(project.ageYears) : 1;
  const agedQuantity = record.isExcluded
    ? 0n
    : scaledQuantity * toMillionths(ageFactor);
  const getRate = (tier: Tier): number =>
    record.rateOverride ?? record[RATE_FIELDS[tier]];

  function calculateCents(tier: Tier): number {
    const scaledAmount = agedQuantity * toMillionths(getRate(tier));
    const dollars = (scaledAmount + SCALED_DOLLAR / 2n) / SCALED_DOLLAR;
    return Number(dollars) * CENTS_PER_DOLLAR;
  }

  const tierAmountCents = {
    budget: calculateCents('budget'),
    standard: calculateCents('standard'),
    premium: calculateCents('premium'),
  };
  const isCustom = record.benchmarkId === null;
  return {
    id: record.id,
    record,
    quantity: Number(scaledQuantity) / (SCALE * SCALE),
    unitRate: getRate(project.tier),
    ageFactor,
    amountCents: tierAmountCents[project.tier],
    tierAmountCents,
    isCustom,
    isOverridden:
      !isCustom &&
      (record.quantityOverride !== null || record.rateOverride !== null),
  };
}
