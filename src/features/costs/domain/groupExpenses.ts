import type { Expense } from '../../../shared/api/records';
import { sumExpenseCents } from '../../../shared/domain/totals/expenseCents';
import {
  getRowPosition,
  type RowPosition,
} from '../../../shared/ui/rowPosition';

export interface MonthItem {
  type: 'month';
  /** The first day of the month. */
  date: string;
  monthCents: number;
  /** The total of this month and all earlier ones. */
  runningCents: number;
}

export interface ExpenseItem {
  type: 'expense';
  expense: Expense;
  position: RowPosition;
}

/** Orders by date, then by time of entry. The id makes the order the same on every device. */
export function compareNewestFirst(a: Expense, b: Expense): number {
  if (a.date !== b.date) {
    return a.date < b.date ? 1 : -1;
  }
  if (a.createdAt !== b.createdAt) {
    return a.createdAt < b.createdAt ? 1 : -1;
  }
  return a.id < b.id ? 1 : -1;
}

/** Returns each month's header followed by its expenses, newest first. */
export function groupExpenses(
  expenses: readonly Expense[],
): (MonthItem | ExpenseItem)[] {
  const expensesByMonth = new Map<string, Expense[]>();
  for (const expense of [...expenses].sort(compareNewestFirst)) {
    const month = expense.date.slice(0, 'yyyy-MM'.length);
    const monthExpenses = expensesByMonth.get(month) ?? [];
    monthExpenses.push(expense);
    expensesByMonth.set(month, monthExpenses);
  }

  const items: (MonthItem | ExpenseItem)[] = [];
  let runningCents = sumExpenseCents(expenses);
  for (const [month, monthExpenses] of expensesByMonth) {
    const monthCents = sumExpenseCents(monthExpenses);
    items.push({
      type: 'month',
      date: `${month}-01`,
      monthCents,
      runningCents,
    });
    monthExpenses.forEach((expense, index) => {
      items.push({
        type: 'expense',
        expense,
        position: getRowPosition(index, monthExpenses.length),
      });
    });
    runningCents -= monthCents;
  }
  return items;
}
