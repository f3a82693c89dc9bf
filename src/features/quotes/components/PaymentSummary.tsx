import Scale from 'lucide-react-native/icons/scale';
import { type ReactElement, useMemo } from 'react';

import { DepositBanner } from './DepositBanner';
import { NextPaymentBanner } from './NextPaymentBanner';
import { StageBalanceBanner } from './StageBalanceBanner';
import {
  calculateUnscheduledCents,
  listStages,
} from '../../../shared/domain/payments/stages';
import {
  calculatePercentPaid,
  findNextPayment,
  listExcessiveDeposits,
} from '../../../shared/domain/payments/summarisePayments';
import { useRecords } from '../../../shared/hooks/useRecords';
import { useSchedule } from '../../../shared/hooks/useSchedule';
import { useToday } from '../../../shared/hooks/useToday';
import { useTotals } from '../../../shared/hooks/useTotals';
import { Banner } from '../../../shared/ui/Banner';
import { useRootNavigation } from '../../../shared/ui/routes/useRootNavigation';
import { useQuoteNames } from '../hooks/useQuoteNames';

/** The Dashboard's next payment, its payment warnings, and percent paid beside percent done. */
export function PaymentSummary({
  projectId,
}: {
  projectId: string;
}): ReactElement {
  const navigation = useRootNavigation();
  const today = useToday();
  const schedule = useSchedule(projectId);
  const expenses = useRecords('expense', projectId);
  const quotes = useRecords('quote', projectId);
  const { paidCents, forecast } = useTotals(projectId);
  const { getVendorName } = useQuoteNames(projectId);
  const nextPayment = useMemo(
    () => findNextPayment(expenses, schedule, today),
    [expenses, schedule, today],
  );
  const percentPaid = calculatePercentPaid(paidCents, forecast.totalCents);
  // A deposit no longer matters once the work is complete.
  const deposits =
    schedule.status === 'completed'
      ? []
      : listExcessiveDeposits(quotes, expenses, schedule);
  const overscheduledQuotes = quotes
    .filter(quote => quote.status === 'accepted')
    .map(quote => ({ quote, stages: listStages(quote.id, expenses) }))
    .filter(
      ({ quote, stages }) => calculateUnscheduledCents(quote, stages) < 0,
    );

  return (
    <>
      {nextPayment ? <NextPaymentBanner payment={nextPayment} /> : null}
      {overscheduledQuotes.map(({ quote, stages }) => (
        <StageBalanceBanner key={quote.id} quote={quote} stages={stages} />
      ))}
      {deposits.map(({ quote, percent }) => (
        <DepositBanner
          key={quote.id}
          vendorName={getVendorName(quote)}
          percent={percent}
          onPress={() =>
            navigation.navigate('QuoteDetail', { projectId, quoteId: quote.id })
          }
        />
      ))}
      {expenses.length > 0 ? (
        <Banner
          tone="neutral"
          icon={Scale}
          title={`${percentPaid > 100 ? 'Over 100' : percentPaid}% paid · ${schedule.percentComplete}% of work done`}
        />
      ) : null}
    </>
  );
}
