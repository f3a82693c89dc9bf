import CircleCheck from 'lucide-react-native/icons/circle-check';
import Scale from 'lucide-react-native/icons/scale';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import type { Expense, Quote } from '../../../shared/api/records';
import type { Estimate } from '../../../shared/domain/estimate/calculateEstimate';
import { formatMoney } from '../../../shared/domain/money/formatMoney';
import {
  getStageCategoryId,
  listStages,
} from '../../../shared/domain/payments/stages';
import { calculateQuoteTotal } from '../../../shared/domain/totals/calculateQuoteTotal';
import { sumExpenseCents } from '../../../shared/domain/totals/expenseCents';
import { useEstimate } from '../../../shared/hooks/useEstimate';
import { useRecords } from '../../../shared/hooks/useRecords';
import { Card } from '../../../shared/ui/Card';
import { CategoryIcon } from '../../../shared/ui/CategoryIcon';
import { useRootNavigation } from '../../../shared/ui/routes/useRootNavigation';
import { StatusStrip } from '../../../shared/ui/StatusStrip';
import { Text } from '../../../shared/ui/Text';
import { compareQuotes } from '../domain/compareQuotes';
import { describeDeviation } from '../domain/describeComparison';
import { useQuoteNames } from '../hooks/useQuoteNames';

function getStatusStrip(
  quote: Quote,
  stages: Expense[],
  estimate: Estimate,
): ComponentProps<typeof StatusStrip> {
  if (quote.status === 'withdrawn') {
    return { icon: Undo2, label: 'Withdrawn' };
  }
  if (quote.status === 'accepted') {
    const paidCents = sumExpenseCents(stages.filter(stage => stage.paid));
    const isFullyPaid = paidCents >= calculateQuoteTotal(quote).totalCents;
    return {
      icon: CircleCheck,
      tone: 'success',
      label: `Accepted · ${isFullyPaid ? 'paid in full' : `${formatMoney(paidCents)} paid`}`,
    };
  }
  const { estimateCents, quotes } = compareQuotes([quote], estimate);
  const deviationPercent = quotes[0]?.deviationPercent ?? null;
  if (deviationPercent === null) {
    return {
      icon: Scale,
      label:
        estimateCents > 0
          ? 'Within 10% of your estimate'
          : 'Not in your estimate',
    };
  }
  return {
    icon: Scale,
    tone: 'warning',
    label: `${describeDeviation(deviationPercent)} your estimate`,
  };
}

export function QuoteCard({ quote }: { quote: Quote }): ReactElement {
  const { projectId, id: quoteId } = quote;
  const navigation = useRootNavigation();
  const { getVendorName, describeCategories } = useQuoteNames(projectId);
  const strip = getStatusStrip(
    quote,
    listStages(quoteId, useRecords('expense', projectId)),
    useEstimate(projectId),
  );

  return (
    <Card
      variant="flush"
      onPress={() => navigation.navigate('QuoteDetail', { projectId, quoteId })}
    >
      <View className="flex-row items-center gap-3 p-4">
        <CategoryIcon categoryId={getStageCategoryId(quote)} />
        <View className="flex-1">
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <Text weight="semibold" numberOfLines={2} className="shrink">
              {getVendorName(quote)}
            </Text>
            <Text weight="bold" isTabular>
              {formatMoney(calculateQuoteTotal(quote).totalCents)}
            </Text>
          </View>
          <Text variant="footnote" color="mutedForeground" numberOfLines={2}>
            {describeCategories(quote.items.map(item => item.categoryId))}
          </Text>
        </View>
      </View>
      <StatusStrip {...strip} />
    </Card>
  );
}
