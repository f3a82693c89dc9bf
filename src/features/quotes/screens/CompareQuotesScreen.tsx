import FileText from 'lucide-react-native/icons/file-text';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { ESTIMATE_RANGE_PERCENT } from '../../../shared/domain/estimate/calculateEstimate';
import { formatMoney } from '../../../shared/domain/money/formatMoney';
import { useEstimate } from '../../../shared/hooks/useEstimate';
import { ActionMenu } from '../../../shared/ui/ActionMenu';
import { Banner } from '../../../shared/ui/Banner';
import { Button } from '../../../shared/ui/Button';
import type { RootScreenProps } from '../../../shared/ui/routes';
import { useRootNavigation } from '../../../shared/ui/routes/useRootNavigation';
import { Screen } from '../../../shared/ui/Screen';
import { ScreenScroll } from '../../../shared/ui/ScreenScroll';
import { Text } from '../../../shared/ui/Text';
import { ComparisonTable } from '../components/ComparisonTable';
import { MissingQuoteScreen } from '../components/MissingQuoteScreen';
import { compareQuotes } from '../domain/compareQuotes';
import { describeComparison } from '../domain/describeComparison';
import { groupOverlappingQuotes } from '../domain/overlap';
import { useQuoteNames } from '../hooks/useQuoteNames';
import { useQuotes } from '../hooks/useQuotes';

export function CompareQuotesScreen({
  route,
}: RootScreenProps<'CompareQuotes'>): ReactElement {
  const { projectId, quoteId } = route.params;
  const navigation = useRootNavigation();
  const estimate = useEstimate(projectId);
  const names = useQuoteNames(projectId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const group = groupOverlappingQuotes(useQuotes(projectId), estimate).find(
    quotes => quotes.some(({ id }) => id === quoteId),
  );
  if (!group) {
    return <MissingQuoteScreen />;
  }

  const comparison = compareQuotes(group, estimate);
  const acceptActions = comparison.quotes
    .filter(({ quote }) => quote.status === 'received')
    .map(({ quote, totalCents }) => ({
      label: `${names.getVendorName(quote)}, ${formatMoney(totalCents)}`,
      icon: FileText,
      onPress: () =>
        navigation.navigate('PaymentSchedule', {
          projectId,
          quoteId: quote.id,
        }),
    }));

  return (
    <Screen
      title="Compare quotes"
      subtitle="Against your estimate"
      footer={
        <View className="flex-row gap-2">
          <Button
            variant="secondary"
            label="Add quote"
            className="flex-auto"
            onPress={() => navigation.navigate('QuoteForm', { projectId })}
          />
          {acceptActions.length > 0 ? (
            <Button
              label="Accept a quote"
              className="flex-auto"
              onPress={() => setIsMenuOpen(true)}
            />
          ) : null}
        </View>
      }
    >
      <ScreenScroll>
        {describeComparison(comparison, names).map((finding, index) => (
          <Banner key={index} {...finding} />
        ))}
        <ComparisonTable projectId={projectId} comparison={comparison} />
        <Text variant="footnote" color="mutedForeground">
          Prices are after discount and GST, and are flagged when more than{' '}
          {ESTIMATE_RANGE_PERCENT}% from your estimate. Like for like adds your
          estimate for whatever a quote leaves out.
        </Text>
      </ScreenScroll>
      <ActionMenu
        title="Accept a quote"
        isOpen={isMenuOpen}
        actions={acceptActions}
        onClose={() => setIsMenuOpen(false)}
      />
    </Screen>
  );
}
