import type { Project } from '../../api/records';

export type Tier = Project['tier'];

export const TIERS: readonly Tier[] = ['budget', 'standard', 'premium'];

export const TIER_NAMES: Record<Tier, string> = {
  budget: 'Budget',
  standard: 'Standard',
  premium: 'Premium',
};
