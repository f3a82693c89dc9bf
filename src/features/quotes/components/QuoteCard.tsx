import CircleCheck from 'lucide-react-native/icons/circle-check';
import Scale from 'lucide-react-native/icons/scale';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import type { Quote } from '../../../shared/api/records';
import { formatMoney } from '../../../shared/domain/money/formatMoney';
import {
  getStageCategoryId,
  listStages,
  sumPaidCents,
} from '../../../shared/domain/payments/stages';
import { calculateQuoteTotal } from '../../../shared/domain/totals/calculateQuoteTotal';
import { useEstimate } from '../../../shared/hooks/useEstimate';
import { useRecords } from '../../../shared/hooks/useRecords';
import { Card } from '../../../shared/ui/Card';
import { CategoryIcon } from '../../../shared/ui/CategoryIcon';
import { ProgressBar } from '../../../shared/ui/ProgressBar';
import { useRootNavigation } from '../../../shared/ui/routes/useRootNavigation';
import { StatusStrip } from '../../../shared/ui/StatusStrip';
import { Text } from '../../../shared/ui/Text';
import type { Tone } from '../../../shared/ui/theme/tones';
import {
  calculateDeviation,
  type QuoteDeviation,
} from '../domain/compareQuotes';
import { describeAgainstEstimate } from '../domain/describeDeviation';
import { useQuoteNames } from '../hooks/useQuoteNames';

function getDeviationTone({ deviationPercent }: QuoteDeviation): Tone {
  if (deviationPercent === null) {
    return 'neutral';
  }
  return deviationPercent > 0 ? 'destructive' : 'warning';
}

function getStatusStrip(
  quote: Quote,
  paidCents: number,
  deviation: QuoteDeviation,
): ComponentProps<typeof StatusStrip> {
  switch (quote.status) {
    case 'received':
      return {
        icon: Scale,
        tone: getDeviationTone(deviation),
        label: describeAgainstEstimate(deviation),
      };
    case 'accepted':
      return {
        icon: CircleCheck,
        tone: 'success',
        label:
          paidCents >= calculateQuoteTotal(quote).totalCents
            ? 'Accepted · paid in full'
            : `Accepted · ${formatMoney(paidCents)} paid`,
      };
    case 'withdrawn':
      return { icon: Undo2, label: 'Withdrawn' };
  }
}

export function QuoteCard({ quote }: { quote: Quote }): ReactElement {
  const { projectId, id: quoteId, status } = quote;
  const navigation = useRootNavigation();
  const { getVendorName, describeCategories } = useQuoteNames(projectId);
  const deviation = calculateDeviation(quote, useEstimate(projectId));
  const paidCents = sumPaidCents(
    listStages(quoteId, useRecords('expense', projectId)),
  );
  const { totalCents } = calculateQuoteTotal(quote);
  const isWithdrawn = status === 'withdrawn';

  return (
    <Card
      variant="flush"
      onPress={() => navigation.navigate('QuoteDetail', { projectId, quoteId })}
    >
      <View className="gap-3 p-4">
        <View className="flex-row items-center gap-3">
          <CategoryIcon
            categoryId={getStageCategoryId(quote)}
            tone={isWithdrawn ? 'neutral' : 'accent'}
          />
          <View className="flex-1">
            <Text variant="heading" weight="bold" numberOfLines={2}>
              {getVendorName(quote)}
            </Text>
            <Text variant="footnote" color="mutedForeground" numberOfLines={2}>
              {describeCategories(quote.items.map(item => item.categoryId))}
            </Text>
          </View>
        </View>
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text
            variant="figure"
            color={isWithdrawn ? 'mutedForeground' : 'foreground'}
            isTabular
          >
            {formatMoney(totalCents)}
          </Text>
          {deviation.estimateCents > 0 ? (
            <Text variant="footnote" color="mutedForeground" isTabular>
              Estimate {formatMoney(deviation.estimateCents)}
            </Text>
          ) : null}
        </View>
        {status === 'accepted' ? (
          <ProgressBar fraction={paidCents / totalCents} />
        ) : null}
      </View>
      <StatusStrip {...getStatusStrip(quote, paidCents, deviation)} />
    </Card>
  );
}
