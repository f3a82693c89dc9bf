import type { Tier } from '../../../shared/domain/estimate/tiers';

export const TIER_DESCRIPTIONS: Record<Tier, string> = {
  budget: 'Direct contractors and basic materials.',
  standard: 'A designer-led job with mid-range materials.',
  premium: 'A designer-led job with high-end materials.',
};
