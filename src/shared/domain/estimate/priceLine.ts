import Big from 'big.js';

import type { EstimateLine, Project } from '../../api/records';
import { CENTS_PER_DOLLAR } from '../money/cents';
import { getAgeFactor } from './ageFactor';
import type { Tier } from './tiers';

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

/** Computes quantity × rate × age factor exactly, then rounds half up to dollars. */
export function priceLine(
  record: EstimateLine,
  project: PricingInput,
): PricedLine {
  const quantity = calculateQuantity(record, project.floorAreaSqm);
  const ageFactor =
    record.rateOverride === null ? getAgeFactor(project.ageYears) : 1;
  const multiplier = quantity.times(record.isExcluded ? 0 : ageFactor);
  const getRate = (tier: Tier): number =>
    record.rateOverride ?? record[RATE_FIELDS[tier]];
  const calculateCents = (tier: Tier): number =>
    multiplier.times(getRate(tier)).round(0, Big.roundHalfUp).toNumber() *
    CENTS_PER_DOLLAR;

  const tierAmountCents = {
    budget: calculateCents('budget'),
    standard: calculateCents('standard'),
    premium: calculateCents('premium'),
  };
  const isCustom = record.benchmarkId === null;
  return {
    id: record.id,
    record,
    quantity: quantity.toNumber(),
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

function calculateQuantity(record: EstimateLine, floorAreaSqm: number): Big {
  if (record.unit === 'lot') {
    return new Big(1);
  }
  return record.quantityOverride === null
    ? new Big(record.qtyPerSqm).times(floorAreaSqm)
    : new Big(record.quantityOverride);
}
