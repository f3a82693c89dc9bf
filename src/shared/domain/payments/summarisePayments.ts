import { findExcessiveDepositPercent } from './deposit';
import {
  getDueDate,
  getStageTask,
  isPayable,
  listStages,
  type TaskLookup,
} from './stages';
import type { Expense, Quote } from '../../api/records';
import type {
  ProjectSchedule,
  ScheduledTask,
} from '../schedule/calculateProjectSchedule';
import { calculateQuoteTotal } from '../totals/calculateQuoteTotal';
import { getExpenseCents } from '../totals/expenseCents';

export interface NextPayment {
  expense: Expense;
  dueDate: string;
  /** The stage's task, while it is not done. */
  unfinishedTask: ScheduledTask | null;
}

export interface ExcessiveDeposit {
  quote: Quote;
  percent: number;
}

export function findUnfinishedTask(
  expense: Expense,
  schedule: TaskLookup,
): ScheduledTask | null {
  const task = getStageTask(expense, schedule);
  return task && task.status !== 'done' ? task : null;
}

/** Returns the unpaid expense that is due first. */
export function findNextPayment(
  expenses: readonly Expense[],
  schedule: TaskLookup,
  today: string,
): NextPayment | null {
  let next: Omit<NextPayment, 'unfinishedTask'> | undefined;
  for (const expense of expenses.filter(isPayable)) {
    const dueDate = getDueDate(expense, schedule, today);
    const isEarlier =
      !next ||
      dueDate < next.dueDate ||
      (dueDate === next.dueDate && expense.createdAt < next.expense.createdAt);
    if (isEarlier) {
      next = { expense, dueDate };
    }
  }
  return next
    ? { ...next, unfinishedTask: findUnfinishedTask(next.expense, schedule) }
    : null;
}

/** Lists the accepted main contracts whose deposit exceeds CaseTrust's cap. */
export function listExcessiveDeposits(
  quotes: readonly Quote[],
  expenses: readonly Expense[],
  { startDate }: Pick<ProjectSchedule, 'startDate'>,
): ExcessiveDeposit[] {
  return quotes
    .filter(quote => quote.isMainContract && quote.status === 'accepted')
    .flatMap(quote => {
      const stages = listStages(quote.id, expenses).map(stage => ({
        ...stage,
        cents: getExpenseCents(stage),
      }));
      const percent = findExcessiveDepositPercent(
        stages,
        calculateQuoteTotal(quote).totalCents,
        startDate,
      );
      return percent === null ? [] : [{ quote, percent }];
    });
}

/** Returns paid spend as a whole percentage of the forecast. */
export function calculatePercentPaid(
  paidCents: number,
  forecastCents: number,
): number {
  return forecastCents > 0
    ? Math.max(0, Math.round((paidCents * 100) / forecastCents))
    : 0;
}
