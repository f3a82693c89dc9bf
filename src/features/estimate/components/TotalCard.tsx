import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  ESTIMATE_RANGE_PERCENT,
  type Estimate,
} from '../../../shared/domain/estimate/calculateEstimate';
import { formatMoney } from '../../../shared/domain/money/formatMoney';
import { Card } from '../../../shared/ui/Card';
import { Text } from '../../../shared/ui/Text';

function RangeFigure({
  label,
  cents,
}: {
  label: string;
  cents: number;
}): ReactElement {
  return (
    <Text variant="footnote" color="primaryForeground">
      {label}{' '}
      <Text variant="label" weight="bold" color="primaryForeground" isTabular>
        {formatMoney(cents)}
      </Text>
    </Text>
  );
}

export function TotalCard({ estimate }: { estimate: Estimate }): ReactElement {
  return (
    <Card variant="hero" className="gap-2">
      <View accessible aria-live="polite" className="gap-0.5">
        <Text variant="overline" color="primaryForeground">
          Estimated total
        </Text>
        <Text
          testID="estimate-total"
          variant="display"
          color="primaryForeground"
          isTabular
        >
          {formatMoney(estimate.totalCents)}
        </Text>
      </View>
      <View aria-hidden className="h-3.5 items-center justify-center">
        <View className="absolute h-1.5 w-full rounded-full bg-primary-foreground/30" />
        <View className="h-3.5 w-3.5 rounded-full bg-primary-foreground" />
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <RangeFigure label="Low" cents={estimate.lowCents} />
        <Text variant="footnote" color="primaryForeground">
          ±{ESTIMATE_RANGE_PERCENT}%
        </Text>
        <RangeFigure label="High" cents={estimate.highCents} />
      </View>
    </Card>
  );
}
