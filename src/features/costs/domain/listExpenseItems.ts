import { isScheduledStage } from './expenseForm';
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

export const COLLAPSED_UPCOMING_COUNT = 2;

export interface UpcomingItem {
  type: 'upcoming';
  /** Of every upcoming expense, listed or not. */
  count: number;
  cents: number;
}

export type ExpenseListItem = UpcomingItem | MonthItem | ExpenseItem;

interface ListOptions {
  schedule: TaskLookup;
  today: string;
  isUpcomingExpanded: boolean;
}

/** Lists unpaid stages and future bills first, soonest first, and then the other expenses by month. */
export function listExpenseItems(
  expenses: readonly Expense[],
  { schedule, today, isUpcomingExpanded }: ListOptions,
): ExpenseListItem[] {
  const isUpcoming = (expense: Expense) =>
    isScheduledStage(expense) || (!expense.paid && expense.date > today);
  const monthItems = groupExpenses(
    expenses.filter(expense => !isUpcoming(expense)),
  );
  const upcoming = expenses
    .filter(isUpcoming)
    .map(expense => ({
      ...expense,
      date: getDueDate(expense, schedule, today),
      expense,
    }))
    .sort((a, b) => compareNewestFirst(b, a));
  if (upcoming.length === 0) {
    return monthItems;
  }

  const listed = isUpcomingExpanded
    ? upcoming
    : upcoming.slice(0, COLLAPSED_UPCOMING_COUNT);
  return [
    {
      type: 'upcoming',
      count: upcoming.length,
      cents: sumExpenseCents(upcoming),
    },
    ...listed.map(({ expense }, index): ExpenseItem => ({
      type: 'expense',
      expense,
      position: getRowPosition(index, listed.length),
    })),
    ...monthItems,
  ];
}
