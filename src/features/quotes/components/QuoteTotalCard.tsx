import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Expense, Quote } from '../../../shared/api/records';
import { formatMoney } from '../../../shared/domain/money/formatMoney';
import { sumPaidCents } from '../../../shared/domain/payments/stages';
import { calculateQuoteTotal } from '../../../shared/domain/totals/calculateQuoteTotal';
import { useEstimate } from '../../../shared/hooks/useEstimate';
import { Badge } from '../../../shared/ui/Badge';
import { Card } from '../../../shared/ui/Card';
import { ProgressBar } from '../../../shared/ui/ProgressBar';
import { Text } from '../../../shared/ui/Text';
import { calculateDeviation } from '../domain/compareQuotes';
import { describeAgainstEstimate } from '../domain/describeDeviation';

const STATUS_LABELS: Record<Quote['status'], string> = {
  received: 'Received',
  accepted: 'Accepted',
  withdrawn: 'Withdrawn',
};

interface QuoteTotalCardProps {
  quote: Quote;
  stages: Expense[];
}

export function QuoteTotalCard({
  quote,
  stages,
}: QuoteTotalCardProps): ReactElement {
  const estimate = useEstimate(quote.projectId);
  const { totalCents } = calculateQuoteTotal(quote);
  const paidCents = sumPaidCents(stages);
  const footnote = {
    received: describeAgainstEstimate(calculateDeviation(quote, estimate)),
    accepted: `${formatMoney(paidCents)} paid · ${formatMoney(Math.max(0, totalCents - paidCents))} to go`,
    withdrawn: 'Not counted in your forecast',
  }[quote.status];

  return (
    <Card variant="hero" className="gap-2">
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="overline" color="primaryForeground" className="shrink">
          {quote.isMainContract ? 'Main contract' : 'Quoted total'}
        </Text>
        <Badge tone="hero" label={STATUS_LABELS[quote.status]} />
      </View>
      <Text
        variant="display"
        color="primaryForeground"
        isTabular
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {formatMoney(totalCents)}
      </Text>
      {quote.status === 'accepted' ? (
        <ProgressBar
          fraction={paidCents / totalCents}
          color="primaryForeground"
        />
      ) : null}
      <Text variant="footnote" color="primaryForeground" isTabular>
        {footnote}
      </Text>
    </Card>
  );
}
