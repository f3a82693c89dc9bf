import type { Expense } from '../../../shared/api/records';
import type { RecordEdit } from '../../../shared/application/store/applyEdit';
import { toCents } from '../../../shared/domain/money/cents';
import { formatMoney } from '../../../shared/domain/money/formatMoney';
import { getExpenseCents } from '../../../shared/domain/totals/expenseCents';

export interface LinkedExpensePlan {
  /** Null if the expense stays as it is. */
  edit: RecordEdit | null;
  /** The signed amount after `edit`. */
  nextCents: number;
  /** In the user's words. */
  description: string;
}

/**
 * Plans what happens to a change order's `expense` when its `costDelta` changes. The expense
 * follows the order only if it is unpaid and the user has not given it a different amount.
 */
export function planLinkedExpense(
  expense: Expense,
  currentCostDelta: number,
  nextCostDelta: number,
): LinkedExpensePlan {
  const currentCents = getExpenseCents(expense);
  const noun = expense.isRefund ? 'refund' : 'expense';
  if (expense.paid || currentCents !== toCents(currentCostDelta)) {
    return {
      edit: null,
      nextCents: currentCents,
      description: `Its ${noun} stays at ${formatMoney(Math.abs(currentCents))}`,
    };
  }

  const target = { entity: 'expense', id: expense.id } as const;
  const nextCents = toCents(nextCostDelta);
  if (nextCents === 0) {
    return {
      edit: { ...target, action: 'delete' },
      nextCents,
      description: `Its ${noun} and any receipts will be deleted`,
    };
  }
  const isRefund = nextCents < 0;
  const nextNoun = isRefund ? 'a refund' : 'a bill';
  const changeText =
    isRefund === expense.isRefund ? 'changes to' : `becomes ${nextNoun} of`;
  return {
    edit: {
      ...target,
      action: 'update',
      fields: { amount: Math.abs(nextCostDelta), isRefund },
    },
    nextCents,
    description: `Its ${noun} ${changeText} ${formatMoney(Math.abs(nextCents))}`,
  };
}
