import Receipt from 'lucide-react-native/icons/receipt';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';

import type { ChangeOrder, Expense } from '../../../shared/api/records';
import { getExpenseCents } from '../../../shared/domain/totals/expenseCents';
import { EffectLine, getEffectDirection } from '../../../shared/ui/EffectLine';
import type {
  ChangeOrderFormOutput,
  ChangeOrderFormValues,
} from '../domain/changeOrderForm';
import { planLinkedExpense } from '../domain/planLinkedExpense';
import { useTypedDeltas } from '../hooks/useTypedDeltas';

interface LinkedExpenseEffectProps {
  order: ChangeOrder;
  expense: Expense;
  control: Control<ChangeOrderFormValues, unknown, ChangeOrderFormOutput>;
}

/** What saving a new cost does to the order's expense. */
export function LinkedExpenseEffect({
  order,
  expense,
  control,
}: LinkedExpenseEffectProps): ReactElement | null {
  const deltas = useTypedDeltas(control);
  if (!deltas || deltas.costDelta === order.costDelta) {
    return null;
  }
  const { description, nextCents } = planLinkedExpense(
    expense,
    order.costDelta,
    deltas.costDelta,
  );
  return (
    <EffectLine
      icon={Receipt}
      text={description}
      direction={getEffectDirection(getExpenseCents(expense), nextCents)}
    />
  );
}
