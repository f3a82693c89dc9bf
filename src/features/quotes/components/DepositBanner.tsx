import type { ReactElement } from 'react';

import { MAX_DEPOSIT_PERCENT } from '../../../shared/domain/payments/deposit';
import { Banner } from '../../../shared/ui/Banner';

interface DepositBannerProps {
  vendorName: string;
  percent: number;
  onPress?: () => void;
}

export function DepositBanner({
  vendorName,
  percent,
  onPress,
}: DepositBannerProps): ReactElement {
  return (
    <Banner
      tone="warning"
      title={`The deposit is ${percent}% of the contract`}
      message={`CaseTrust firms ask for ${MAX_DEPOSIT_PERCENT}% at most. Ask ${vendorName} to tie the rest to finished work.`}
      onPress={onPress}
    />
  );
}
