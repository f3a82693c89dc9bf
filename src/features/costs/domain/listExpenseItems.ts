import {
  compareNewestFirst,
  groupExpenses,
  type ExpenseItem,
  type MonthItem,
} from './groupExpenses';
import type { Expense } from '../../../shared/api/records';
import {
  getDueDate,
  type TaskLookup,
} from '../../../shared/domain/payments/stages';
import { sumExpenseCents } from '../../../shared/domain/totals/expenseCents';
import { getRowPosition } from '../../../shared/ui/rowPosition';

export const COLLAPSED_UNPAID_COUNT = 2;

export interface UnpaidItem {
  type: 'unpaid';
  /** Of every unpaid expense, listed or not. */
  count: number;
  cents: number;
}

export type ExpenseListItem = UnpaidItem | MonthItem | ExpenseItem;

interface ListOptions {
  schedule: TaskLookup;
  today: string;
  isUnpaidExpanded: boolean;
}

interface DueExpense {
  expense: Expense;
  dueDate: string;
}

/** Orders bills by due date, and the refunds still to come after them. */
function compareDueFirst(a: DueExpense, b: DueExpense): number {
  if (a.expense.isRefund !== b.expense.isRefund) {
    return a.expense.isRefund ? 1 : -1;
  }
  if (a.dueDate !== b.dueDate) {
    return a.dueDate < b.dueDate ? -1 : 1;
  }
  return compareNewestFirst(b.expense, a.expense);
}

/** Lists the unpaid expenses, earliest due date first, and then the paid ones by month. */
export function listExpenseItems(
  expenses: readonly Expense[],
  { schedule, today, isUnpaidExpanded }: ListOptions,
): ExpenseListItem[] {
  const monthItems = groupExpenses(expenses.filter(expense => expense.paid));
  const unpaid = expenses.filter(expense => !expense.paid);
  if (unpaid.length === 0) {
    return monthItems;
  }

  const listed = unpaid
    .map(expense => ({
      expense,
      dueDate: getDueDate(expense, schedule, today),
    }))
    .sort(compareDueFirst)
    .slice(0, isUnpaidExpanded ? unpaid.length : COLLAPSED_UNPAID_COUNT);
  return [
    { type: 'unpaid', count: unpaid.length, cents: sumExpenseCents(unpaid) },
    ...listed.map(({ expense }, index): ExpenseItem => ({
      type: 'expense',
      expense,
      position: getRowPosition(index, listed.length),
    })),
    ...monthItems,
  ];
}
