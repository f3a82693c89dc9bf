import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatDate } from '../../../shared/domain/calendar/formatDate';
import { formatMoney } from '../../../shared/domain/money/formatMoney';
import { useToday } from '../../../shared/hooks/useToday';
import { Icon } from '../../../shared/ui/Icon';
import { Text } from '../../../shared/ui/Text';
import type { ChangeImpact } from '../domain/calculateChangeImpact';

function ImpactRow({
  label,
  before,
  after,
}: {
  label: string;
  before: string;
  after: string;
}): ReactElement {
  const isChanged = before !== after;
  return (
    <View
      accessible
      role="group"
      aria-label={
        isChanged
          ? `${label} moves from ${before} to ${after}`
          : `${label} stays at ${after}`
      }
      className="flex-row flex-wrap items-center justify-between gap-x-3"
    >
      <Text variant="label">{label}</Text>
      <View className="max-w-full flex-row flex-wrap items-center gap-x-1.5">
        <Text variant="footnote" color="mutedForeground" isTabular>
          {isChanged ? before : 'Stays at'}
        </Text>
        {isChanged ? (
          <Icon icon={ArrowRight} color="mutedForeground" size={14} />
        ) : null}
        <Text variant="label" isTabular>
          {after}
        </Text>
      </View>
    </View>
  );
}

export function ChangeImpactTable({
  impact: { before, after },
}: {
  impact: ChangeImpact;
}): ReactElement {
  const today = useToday();
  return (
    <View className="gap-2 rounded-control bg-muted p-3">
      <ImpactRow
        label="Forecast"
        before={formatMoney(before.forecastCents)}
        after={formatMoney(after.forecastCents)}
      />
      <ImpactRow
        label="Handover"
        before={formatDate(before.handoverDate, today)}
        after={formatDate(after.handoverDate, today)}
      />
      {after.overBudgetCents > 0 ? (
        <Text variant="label" color="warning">
          The forecast would be {formatMoney(after.overBudgetCents)} above
          budget.
        </Text>
      ) : null}
    </View>
  );
}
