import type { ReactElement } from 'react';

import type { Quote } from '../../../shared/api/records';
import { formatMoney } from '../../../shared/domain/money/formatMoney';
import { calculateForecast } from '../../../shared/domain/totals/calculateForecast';
import { useEstimate } from '../../../shared/hooks/useEstimate';
import { useRecords } from '../../../shared/hooks/useRecords';
import { useTotals } from '../../../shared/hooks/useTotals';
import { Banner } from '../../../shared/ui/Banner';
import { listOverlappingQuotes } from '../domain/overlap';
import { useQuoteNames } from '../hooks/useQuoteNames';

/** Says what accepting `quote` does to the forecast, and whether it repeats an accepted quote's work. */
export function AcceptanceEffect({ quote }: { quote: Quote }): ReactElement {
  const { projectId } = quote;
  const estimate = useEstimate(projectId);
  const quotes = useRecords('quote', projectId);
  const { getVendorName } = useQuoteNames(projectId);
  const currentCents = useTotals(projectId).forecast.totalCents;
  const { totalCents } = calculateForecast({
    estimate,
    expenses: useRecords('expense', projectId),
    changeOrders: useRecords('changeOrder', projectId),
    quotes: quotes.map(other =>
      other.id === quote.id ? { ...other, status: 'accepted' } : other,
    ),
  });
  const acceptedOverlaps = listOverlappingQuotes(
    quote,
    quotes,
    estimate,
  ).filter(other => other.status === 'accepted');

  return (
    <>
      <Banner
        title={
          totalCents === currentCents
            ? `Forecast stays at ${formatMoney(totalCents)}`
            : `Forecast moves from ${formatMoney(currentCents)} to ${formatMoney(totalCents)}`
        }
        message="The quote replaces its part of your estimate."
      />
      {acceptedOverlaps.length > 0 ? (
        <Banner
          tone="warning"
          title={`You have accepted ${acceptedOverlaps.map(getVendorName).join(', ')} for some of this work`}
          message="Both quotes will count. If this one replaces the other, withdraw that one."
        />
      ) : null}
    </>
  );
}
