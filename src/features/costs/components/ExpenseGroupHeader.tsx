import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatMonth } from '../../../shared/domain/calendar/formatDate';
import { formatMoney } from '../../../shared/domain/money/formatMoney';
import { SectionHeader } from '../../../shared/ui/SectionHeader';
import type { MonthItem } from '../domain/groupExpenses';
import {
  COLLAPSED_UPCOMING_COUNT,
  type UpcomingItem,
} from '../domain/listExpenseItems';

export function MonthHeader({ month }: { month: MonthItem }): ReactElement {
  const monthTotal = formatMoney(month.monthCents);
  const isFirstMonth = month.runningCents === month.monthCents;
  return (
    <View className="pb-2 pt-3">
      <SectionHeader
        variant="overline"
        title={formatMonth(month.date)}
        detail={
          isFirstMonth
            ? monthTotal
            : `${monthTotal} · ${formatMoney(month.runningCents)} so far`
        }
      />
    </View>
  );
}

interface UpcomingHeaderProps {
  upcoming: UpcomingItem;
  isExpanded: boolean;
  /** Undefined where the group cannot be collapsed. */
  onToggle: (() => void) | undefined;
}

export function UpcomingHeader({
  upcoming: { count, cents },
  isExpanded,
  onToggle,
}: UpcomingHeaderProps): ReactElement {
  const label = isExpanded ? 'Show fewer' : `Show all ${count}`;
  return (
    <View className="pb-2 pt-3">
      <SectionHeader
        variant="overline"
        title="Upcoming"
        detail={formatMoney(cents)}
        action={
          onToggle && count > COLLAPSED_UPCOMING_COUNT
            ? {
                label,
                accessibilityLabel: `${label} upcoming payments`,
                onPress: onToggle,
              }
            : undefined
        }
      />
    </View>
  );
}
