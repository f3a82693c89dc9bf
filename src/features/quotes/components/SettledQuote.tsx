import type { ReactElement } from 'react';

import type { Quote } from '../../../shared/api/records';
import { formatMoney } from '../../../shared/domain/money/formatMoney';
import { getStageCategoryId } from '../../../shared/domain/payments/stages';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { useRootNavigation } from '../../../shared/ui/routes/useRootNavigation';

interface SettledQuoteProps {
  quote: Quote;
  overpaidCents: number;
}

/** Replaces the stage fields when payments already cover the quote. */
export function SettledQuote({
  quote,
  overpaidCents,
}: SettledQuoteProps): ReactElement {
  const navigation = useRootNavigation();
  const isOverpaid = overpaidCents > 0;
  const recordRefund = () =>
    navigation.navigate('ExpenseForm', {
      projectId: quote.projectId,
      vendorId: quote.vendorId ?? undefined,
      categoryId: getStageCategoryId(quote),
      isRefund: true,
    });
  return (
    <EmptyState
      size="compact"
      illustration="quotes"
      title={
        isOverpaid
          ? `Overpaid by ${formatMoney(overpaidCents)}`
          : 'Nothing is left to pay'
      }
      message={
        isOverpaid
          ? 'When money comes back, add the refund, then tick it here.'
          : undefined
      }
      action={
        isOverpaid
          ? {
              label: 'Add a refund',
              variant: 'secondary',
              onPress: recordRefund,
            }
          : undefined
      }
    />
  );
}
