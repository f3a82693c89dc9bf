import { useDeferredValue, useRef, useState, type ReactElement } from 'react';
import { View, type FlatList } from 'react-native';

import { ExpenseList } from './ExpenseList';
import { useRecords } from '../../../shared/hooks/useRecords';
import { ChipGroup } from '../../../shared/ui/ChipGroup';
import { EmptyState } from '../../../shared/ui/EmptyState';
import type { Option } from '../../../shared/ui/option';
import { SearchField } from '../../../shared/ui/SearchField';
import {
  filterExpenses,
  NO_FILTER,
  type ExpenseFilter,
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

/** Replaces the Expenses section during a search, so that the field and its results are above the keyboard. */
export function ExpenseSearch({
  projectId,
}: {
  projectId: string;
}): ReactElement {
  const expenses = useRecords('expense', projectId);
  const names = useNameLookup(projectId);
  const listRef = useRef<FlatList<ExpenseListItem>>(null);
  const [filter, setFilter] = useState(NO_FILTER);
  const deferredFilter = useDeferredValue(filter);
  const matchingExpenses = filterExpenses(expenses, deferredFilter, names);

  function applyFilter(nextFilter: ExpenseFilter) {
    setFilter(nextFilter);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <>
      <View className="gap-3 px-4 pb-2">
        <SearchField
          label="Search expenses"
          placeholder="Note, vendor or amount"
          autoFocus
          value={filter.query}
          onChange={query => applyFilter({ ...filter, query })}
        />
        <ChipGroup
          label="Show"
          options={STATUS_OPTIONS}
          value={filter.status}
          onChange={status => applyFilter({ ...filter, status })}
        />
      </View>
      <ExpenseList
        ref={listRef}
        projectId={projectId}
        expenses={matchingExpenses}
        isFiltered={
          deferredFilter.query !== '' || deferredFilter.status !== 'all'
        }
        emptyState={
          <EmptyState
            size="compact"
            illustration="search"
            title="No matching expenses"
            action={{
              label: 'Show all expenses',
              variant: 'secondary',
              onPress: () => applyFilter(NO_FILTER),
            }}
          />
        }
      />
    </>
  );
}
