import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatMonth } from '../../../shared/domain/calendar/formatDate';
import { formatMoney } from '../../../shared/domain/money/formatMoney';
import { SectionHeader } from '../../../shared/ui/SectionHeader';
import type { MonthItem } from '../domain/groupExpenses';
import {
  COLLAPSED_UNPAID_COUNT,
  type UnpaidItem,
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
            : `${monthTotal} · total ${formatMoney(month.runningCents)}`
        }
      />
    </View>
  );
}

interface UnpaidHeaderProps {
  unpaid: UnpaidItem;
  isExpanded: boolean;
  /** Undefined where the group cannot be collapsed. */
  onToggle: (() => void) | undefined;
}

export function UnpaidHeader({
  unpaid: { count, cents },
  isExpanded,
  onToggle,
}: UnpaidHeaderProps): ReactElement {
  const label = isExpanded ? 'Show fewer' : `Show all ${count}`;
  return (
    <View className="pb-2 pt-3">
      <SectionHeader
        variant="overline"
        title="To pay"
        detail={formatMoney(cents)}
        action={
          onToggle && count > COLLAPSED_UNPAID_COUNT
            ? {
                label,
                accessibilityLabel: `${label} unpaid expenses`,
                onPress: onToggle,
              }
            : undefined
        }
      />
    </View>
  );
}
