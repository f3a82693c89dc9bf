import Plus from 'lucide-react-native/icons/plus';
import {
  useDeferredValue,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import type { FlatList } from 'react-native';

import { ExpenseList } from './ExpenseList';
import { SpendSummary } from './SpendSummary';
import { useRecords } from '../../../shared/hooks/useRecords';
import { ChipGroup } from '../../../shared/ui/ChipGroup';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { FloatingButton } from '../../../shared/ui/FloatingButton';
import type { Option } from '../../../shared/ui/option';
import { useRootNavigation } from '../../../shared/ui/routes/useRootNavigation';
import { ScreenScroll } from '../../../shared/ui/ScreenScroll';
import { SearchField } from '../../../shared/ui/SearchField';
import {
  filterExpenses,
  NO_FILTER,
  type StatusFilter,
} from '../domain/filterExpenses';
import type { ExpenseListItem } from '../domain/listExpenseItems';
import { useNameLookup } from '../hooks/useNameLookup';

const STATUS_OPTIONS: Option<StatusFilter>[] = [
  { value: 'all', label: 'All' },
  { value: 'unpaid', label: 'Unpaid' },
  { value: 'paid', label: 'Paid' },
  { value: 'refunds', label: 'Refunds' },
];

export function ExpensesSection({
  projectId,
}: {
  projectId: string;
}): ReactElement {
  const navigation = useRootNavigation();
  const expenses = useRecords('expense', projectId);
  const names = useNameLookup(projectId);
  const listRef = useRef<FlatList<ExpenseListItem>>(null);
  const [filter, setFilter] = useState(NO_FILTER);
  const deferredFilter = useDeferredValue(filter);
  const matchingExpenses = useMemo(
    () => filterExpenses(expenses, deferredFilter, names),
    [expenses, deferredFilter, names],
  );
  const addExpense = () => navigation.navigate('ExpenseForm', { projectId });

  function searchExpenses(query: string) {
    setFilter({ ...filter, query });
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  if (expenses.length === 0) {
    return (
      <ScreenScroll isRefreshable>
        <EmptyState
          illustration="costs"
          title="No expenses yet"
          message="Log each deposit and purchase to see where your budget stands."
          action={{ label: 'Add expense', icon: Plus, onPress: addExpense }}
        />
      </ScreenScroll>
    );
  }
  return (
    <>
      <ExpenseList
        ref={listRef}
        projectId={projectId}
        expenses={matchingExpenses}
        isFiltered={filter.query !== '' || filter.status !== 'all'}
        header={
          <>
            {/* Hidden during a search, so that the results appear above the keyboard. */}
            {filter.query ? null : <SpendSummary projectId={projectId} />}
            <SearchField
              label="Search expenses"
              value={filter.query}
              onChange={searchExpenses}
            />
            <ChipGroup
              label="Show"
              options={STATUS_OPTIONS}
              value={filter.status}
              onChange={status => setFilter({ ...filter, status })}
            />
          </>
        }
        emptyState={
          <EmptyState
            size="compact"
            illustration="search"
            title="No matching expenses"
            action={{
              label: 'Show all expenses',
              variant: 'plain',
              size: 'small',
              onPress: () => setFilter(NO_FILTER),
            }}
          />
        }
      />
      <FloatingButton label="Add expense" onPress={addExpense} />
    </>
  );
}
