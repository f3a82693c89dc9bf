import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, type ReactElement, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';

import { ExpenseRow } from './ExpenseRow';
import type { Expense } from '../../../shared/api/records';
import { formatMonth } from '../../../shared/domain/calendar/formatDate';
import { formatMoney } from '../../../shared/domain/money/formatMoney';
import { getDueDate } from '../../../shared/domain/payments/stages';
import { useSchedule } from '../../../shared/hooks/useSchedule';
import { useToday } from '../../../shared/hooks/useToday';
import { ListCardItem } from '../../../shared/ui/ListCardItem';
import { useRootNavigation } from '../../../shared/ui/routes/useRootNavigation';
import { ScreenList } from '../../../shared/ui/ScreenList';
import { SectionHeader } from '../../../shared/ui/SectionHeader';
import {
  groupExpenses,
  type ExpenseListItem,
  type MonthItem,
} from '../domain/groupExpenses';
import { useMarkPaid } from '../hooks/useMarkPaid';
import { useNameLookup } from '../hooks/useNameLookup';

const getItemKey = (item: ExpenseListItem) =>
  item.type === 'month' ? item.date : item.expense.id;
const getItemType = (item: ExpenseListItem) =>
  item.type === 'month' ? 'month' : `paid:${item.expense.paid}`;

function MonthHeader({ month }: { month: MonthItem }): ReactElement {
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

interface ExpenseListProps {
  projectId: string;
  expenses: readonly Expense[];
  header: ReactNode;
  emptyState: ReactElement;
  ref?: Ref<FlashListRef<ExpenseListItem>>;
}

/** A virtualised list of `expenses` by month, with room for a floating button. */
export function ExpenseList({
  projectId,
  expenses,
  header,
  emptyState,
  ref,
}: ExpenseListProps): ReactElement {
  const navigation = useRootNavigation();
  const names = useNameLookup(projectId);
  const schedule = useSchedule(projectId);
  const today = useToday();
  const markPaid = useMarkPaid(projectId);
  const items = useMemo(() => groupExpenses(expenses), [expenses]);

  function renderItem({ item }: { item: ExpenseListItem }) {
    if (item.type === 'month') {
      return <MonthHeader month={item} />;
    }
    const { expense, position } = item;
    return (
      <ListCardItem position={position}>
        <ExpenseRow
          expense={expense}
          names={names}
          dueDate={getDueDate(expense, schedule, today)}
          today={today}
          onPress={() =>
            navigation.navigate('ExpenseForm', {
              projectId,
              expenseId: expense.id,
            })
          }
          onMarkPaid={() => markPaid(expense)}
        />
      </ListCardItem>
    );
  }

  return (
    <ScreenList
      ref={ref}
      isRefreshable
      hasFloatingButton
      data={items}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      renderItem={renderItem}
      ListHeaderComponent={<View className="gap-3">{header}</View>}
      ListEmptyComponent={emptyState}
    />
  );
}
