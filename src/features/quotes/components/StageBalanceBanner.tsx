import type { ReactElement } from 'react';

import type { Expense, Quote } from '../../../shared/api/records';
import { formatMoney } from '../../../shared/domain/money/formatMoney';
import {
  calculateBalanceCents,
  calculateUnscheduledCents,
} from '../../../shared/domain/payments/stages';
import { Banner } from '../../../shared/ui/Banner';
import { useRootNavigation } from '../../../shared/ui/routes/useRootNavigation';
import { useQuoteNames } from '../hooks/useQuoteNames';

interface StageBalanceBannerProps {
  quote: Quote;
  stages: readonly Expense[];
}

/** Says why an accepted quote's stages differ from its total, and opens its schedule. */
export function StageBalanceBanner({
  quote,
  stages,
}: StageBalanceBannerProps): ReactElement | null {
  const { projectId, id: quoteId } = quote;
  const navigation = useRootNavigation();
  const vendorName = useQuoteNames(projectId).getVendorName(quote);
  const editSchedule = () =>
    navigation.navigate('PaymentSchedule', { projectId, quoteId });
  const unscheduledCents = calculateUnscheduledCents(quote, stages);
  const balanceCents = calculateBalanceCents(quote, stages);

  if (unscheduledCents === 0) {
    return null;
  }
  if (unscheduledCents > 0) {
    return (
      <Banner
        title={`${formatMoney(unscheduledCents)} has no payment stage`}
        message="Tie each payment to finished work."
        onPress={editSchedule}
      />
    );
  }
  return balanceCents < 0 ? (
    <Banner
      tone="warning"
      title={`Quote overpaid by ${formatMoney(-balanceCents)}`}
      message={`Ask ${vendorName} for a refund.`}
      onPress={editSchedule}
    />
  ) : (
    <Banner
      tone="warning"
      title={`The stages come to ${formatMoney(-unscheduledCents)} more than the quote`}
      message={`Lower a stage for ${vendorName}, or look for a payment recorded twice.`}
      onPress={editSchedule}
    />
  );
}
