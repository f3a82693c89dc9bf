import {
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { View, type FlatList } from 'react-native';

import { MonthHeader, UnpaidHeader } from './ExpenseGroupHeader';
import { ExpenseRow } from './ExpenseRow';
import type { Expense } from '../../../shared/api/records';
import { getDueDate } from '../../../shared/domain/payments/stages';
import { useSchedule } from '../../../shared/hooks/useSchedule';
import { useToday } from '../../../shared/hooks/useToday';
import { ScreenList } from '../../../shared/ui/ScreenList';
import { useHasRoomForRowIcon } from '../../../shared/ui/useHasRoomForRowIcon';
import {
  listExpenseItems,
  type ExpenseListItem,
} from '../domain/listExpenseItems';
import { useMarkPaid } from '../hooks/useMarkPaid';
import { useNameLookup } from '../hooks/useNameLookup';

function getItemKey(item: ExpenseListItem): string {
  switch (item.type) {
    case 'unpaid':
      return item.type;
    case 'month':
      return item.date;
    case 'expense':
      return item.expense.id;
  }
}

interface ExpenseListProps {
  projectId: string;
  expenses: readonly Expense[];
  /** A filtered list shows every unpaid expense. */
  isFiltered?: boolean;
  header?: ReactNode;
  emptyState?: ReactElement;
  ref?: Ref<FlatList<ExpenseListItem>>;
}

/** A virtualised list of `expenses`, with room for a floating button. */
export function ExpenseList({
  projectId,
  expenses,
  isFiltered = false,
  header,
  emptyState,
  ref,
}: ExpenseListProps): ReactElement {
  const names = useNameLookup(projectId);
  const schedule = useSchedule(projectId);
  const today = useToday();
  const markPaid = useMarkPaid(projectId);
  const hasIcon = useHasRoomForRowIcon();
  const [isExpanded, setIsExpanded] = useState(false);
  const isUnpaidExpanded = isExpanded || isFiltered;
  const items = useMemo(
    () => listExpenseItems(expenses, { schedule, today, isUnpaidExpanded }),
    [expenses, schedule, today, isUnpaidExpanded],
  );

  function renderItem({ item }: { item: ExpenseListItem }) {
    if (item.type === 'unpaid') {
      return (
        <UnpaidHeader
          unpaid={item}
          isExpanded={isExpanded}
          onToggle={isFiltered ? undefined : () => setIsExpanded(!isExpanded)}
        />
      );
    }
    if (item.type === 'month') {
      return <MonthHeader month={item} />;
    }
    const { expense, position } = item;
    return (
      <ExpenseRow
        expense={expense}
        position={position}
        names={names}
        dueDate={getDueDate(expense, schedule, today)}
        today={today}
        hasIcon={hasIcon}
        onMarkPaid={expense.paid ? undefined : markPaid}
      />
    );
  }

  return (
    <ScreenList
      ref={ref}
      isRefreshable
      hasFloatingButton
      data={items}
      keyExtractor={getItemKey}
      renderItem={renderItem}
      ListHeaderComponent={<View className="gap-3">{header}</View>}
      ListEmptyComponent={emptyState}
    />
  );
}
