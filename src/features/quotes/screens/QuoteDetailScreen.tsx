import Scale from 'lucide-react-native/icons/scale';
import { type ReactElement, useState } from 'react';

import type { Expense } from '../../../shared/api/records';
import { formatDate } from '../../../shared/domain/calendar/formatDate';
import { isPayable } from '../../../shared/domain/payments/stages';
import { useToday } from '../../../shared/hooks/useToday';
import { Banner } from '../../../shared/ui/Banner';
import { Button } from '../../../shared/ui/Button';
import type { RootScreenProps } from '../../../shared/ui/routes';
import { useRootNavigation } from '../../../shared/ui/routes/useRootNavigation';
import { Screen } from '../../../shared/ui/Screen';
import { ScreenScroll } from '../../../shared/ui/ScreenScroll';
import { SectionHeader } from '../../../shared/ui/SectionHeader';
import { MissingQuoteScreen } from '../components/MissingQuoteScreen';
import { PayStageSheet } from '../components/PayStageSheet';
import { QuoteBreakdown } from '../components/QuoteBreakdown';
import { QuoteMenu } from '../components/QuoteMenu';
import { QuoteTotalCard } from '../components/QuoteTotalCard';
import { StageList } from '../components/StageList';
import { useQuoteNames } from '../hooks/useQuoteNames';
import { useQuote } from '../hooks/useQuotes';
import { useStages } from '../hooks/useStages';

export function QuoteDetailScreen({
  route,
}: RootScreenProps<'QuoteDetail'>): ReactElement {
  const { projectId, quoteId } = route.params;
  const navigation = useRootNavigation();
  const today = useToday();
  const { getVendorName } = useQuoteNames(projectId);
  const stages = useStages(projectId, quoteId);
  const quote = useQuote(projectId, quoteId);
  const [stageToPay, setStageToPay] = useState<Expense | null>(null);
  if (!quote) {
    return <MissingQuoteScreen />;
  }

  const nextStage = stages.find(isPayable);
  const footer =
    quote.status === 'received' ? (
      <Button
        label="Review and accept"
        onPress={() => navigation.navigate('PaymentSchedule', route.params)}
      />
    ) : (
      nextStage && (
        <Button
          label="Record next payment"
          onPress={() => setStageToPay(nextStage)}
        />
      )
    );

  return (
    <Screen
      title={getVendorName(quote)}
      subtitle={`Quoted ${formatDate(quote.date, today)}`}
      actions={<QuoteMenu quote={quote} stages={stages} />}
      footer={footer}
    >
      <ScreenScroll isRefreshable>
        <QuoteTotalCard quote={quote} stages={stages} />
        <StageList quote={quote} stages={stages} onPay={setStageToPay} />
        <SectionHeader title="What it covers" />
        <QuoteBreakdown quote={quote} />
        {quote.status === 'withdrawn' ? null : (
          <Banner
            icon={Scale}
            title="Compare this quote"
            message="With your estimate and other quotes"
            onPress={() => navigation.navigate('CompareQuotes', route.params)}
          />
        )}
      </ScreenScroll>
      {stageToPay ? (
        <PayStageSheet
          // Another device may change the stage while the sheet is open.
          stage={stages.find(({ id }) => id === stageToPay.id) ?? stageToPay}
          onClosed={() => setStageToPay(null)}
        />
      ) : null}
    </Screen>
  );
}
