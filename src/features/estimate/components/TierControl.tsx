import type { ReactElement } from 'react';

import {
  TIER_NAMES,
  TIERS,
  type Tier,
} from '../../../shared/domain/estimate/tiers';
import { formatMoney } from '../../../shared/domain/money/formatMoney';
import { SegmentedControl } from '../../../shared/ui/SegmentedControl';

interface TierControlProps {
  tier: Tier;
  onChange: (tier: Tier) => void;
  /** Shown under each tier's name. */
  totalCents?: Record<Tier, number>;
}

export function TierControl({
  tier,
  onChange,
  totalCents,
}: TierControlProps): ReactElement {
  const options = TIERS.map(value => ({
    value,
    label: TIER_NAMES[value],
    detail: totalCents && formatMoney(totalCents[value]),
  }));
  return (
    <SegmentedControl
      label="Quality tier"
      options={options}
      value={tier}
      onChange={onChange}
    />
  );
}
