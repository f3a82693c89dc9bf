import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { ExpenseList } from './ExpenseList';
import { SpendSummary } from './SpendSummary';
import { useRecords } from '../../../shared/hooks/useRecords';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { FloatingButton } from '../../../shared/ui/FloatingButton';
import { useRootNavigation } from '../../../shared/ui/routes/useRootNavigation';
import { ScreenScroll } from '../../../shared/ui/ScreenScroll';

export function ExpensesSection({
  projectId,
}: {
  projectId: string;
}): ReactElement {
  const navigation = useRootNavigation();
  const expenses = useRecords('expense', projectId);
  const addExpense = () => navigation.navigate('ExpenseForm', { projectId });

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
        projectId={projectId}
        expenses={expenses}
        header={<SpendSummary projectId={projectId} />}
      />
      <FloatingButton label="Add expense" onPress={addExpense} />
    </>
  );
}
