import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Expense, Quote } from '../../../shared/api/records';
import { formatDate } from '../../../shared/domain/calendar/formatDate';
import { formatMoney } from '../../../shared/domain/money/formatMoney';
import { calculateQuoteTotal } from '../../../shared/domain/totals/calculateQuoteTotal';
import { sumExpenseCents } from '../../../shared/domain/totals/expenseCents';
import { useToday } from '../../../shared/hooks/useToday';
import { Badge } from '../../../shared/ui/Badge';
import { Banner } from '../../../shared/ui/Banner';
import { Button } from '../../../shared/ui/Button';
import { Card } from '../../../shared/ui/Card';
import { ProgressBar } from '../../../shared/ui/ProgressBar';
import type { RootScreenProps } from '../../../shared/ui/routes';
import { useRootNavigation } from '../../../shared/ui/routes/useRootNavigation';
import { Screen } from '../../../shared/ui/Screen';
import { ScreenScroll } from '../../../shared/ui/ScreenScroll';
import { SectionHeader } from '../../../shared/ui/SectionHeader';
import { Text } from '../../../shared/ui/Text';
import { MissingQuoteScreen } from '../components/MissingQuoteScreen';
import { QuoteBreakdown } from '../components/QuoteBreakdown';
import { QuoteMenu } from '../components/QuoteMenu';
import { StageList } from '../components/StageList';
import { useQuoteNames } from '../hooks/useQuoteNames';
import { useQuotes } from '../hooks/useQuotes';
import { useStages } from '../hooks/useStages';

const STATUS_LABELS: Record<Quote['status'], string> = {
  received: 'Received',
  accepted: 'Accepted',
  withdrawn: 'Withdrawn',
};

function QuoteTotalCard({
  quote,
  stages,
}: {
  quote: Quote;
  stages: Expense[];
}): ReactElement {
  const { totalCents } = calculateQuoteTotal(quote);
  const paidCents = sumExpenseCents(stages.filter(stage => stage.paid));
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
        <>
          <ProgressBar
            fraction={paidCents / totalCents}
            color="primaryForeground"
          />
          <Text variant="footnote" color="primaryForeground" isTabular>
            {formatMoney(paidCents)} paid ·{' '}
            {formatMoney(Math.max(0, totalCents - paidCents))} to go
          </Text>
        </>
      ) : null}
    </Card>
  );
}

export function QuoteDetailScreen({
  route,
}: RootScreenProps<'QuoteDetail'>): ReactElement {
  const { projectId, quoteId } = route.params;
  const navigation = useRootNavigation();
  const today = useToday();
  const { getVendorName } = useQuoteNames(projectId);
  const stages = useStages(projectId, quoteId);
  const quote = useQuotes(projectId).find(({ id }) => id === quoteId);
  if (!quote) {
    return <MissingQuoteScreen />;
  }

  return (
    <Screen
      title={getVendorName(quote)}
      subtitle={`Quoted ${formatDate(quote.date, today)}`}
      actions={<QuoteMenu quote={quote} stages={stages} />}
      footer={
        quote.status === 'received' ? (
          <Button
            label="Review and accept"
            onPress={() => navigation.navigate('PaymentSchedule', route.params)}
          />
        ) : undefined
      }
    >
      <ScreenScroll isRefreshable>
        <QuoteTotalCard quote={quote} stages={stages} />
        {quote.status === 'accepted' || stages.length > 0 ? (
          <StageList quote={quote} stages={stages} />
        ) : null}
        {quote.status === 'withdrawn' ? null : (
          <Banner
            icon={Scale}
            title="Compare with your estimate and other quotes"
            onPress={() => navigation.navigate('CompareQuotes', route.params)}
          />
        )}
        <SectionHeader title="What it covers" />
        <QuoteBreakdown quote={quote} />
      </ScreenScroll>
    </Screen>
  );
}
