import type { Expense, Quote } from '../../api/records';
import { countDaysBetween } from '../calendar/dayNumber';
import type {
  ProjectSchedule,
  ScheduledTask,
} from '../schedule/calculateProjectSchedule';
import { calculateQuoteTotal } from '../totals/calculateQuoteTotal';
import { sumExpenseCents } from '../totals/expenseCents';

export const MAIN_CONTRACT_CATEGORY_ID = 'main_contract';

const DUE_SOON_DAY_COUNT = 7;

export type TaskLookup = Pick<ProjectSchedule, 'taskById'>;

/** Returns the expenses of a quote in schedule order, which is the order of `createdAt`. */
export function listStages(
  quoteId: string,
  expenses: readonly Expense[],
): Expense[] {
  return expenses
    .filter(expense => expense.quoteId === quoteId)
    .sort(
      (a, b) =>
        Date.parse(a.createdAt) - Date.parse(b.createdAt) ||
        Number(b.paid) - Number(a.paid),
    );
}

/** A refund is owed to the homeowner, so it is never a payment to make. */
export function isPayable(expense: Expense): boolean {
  return !expense.paid && !expense.isRefund;
}

/** Net of refunds received. */
export function sumPaidCents(stages: readonly Expense[]): number {
  return sumExpenseCents(stages.filter(stage => stage.paid));
}

/** Returns the part of the quote's total that paid stages and refunds leave to pay. */
export function calculateBalanceCents(
  quote: Quote,
  stages: readonly Expense[],
): number {
  return calculateUnscheduledCents(
    quote,
    stages.filter(stage => !isPayable(stage)),
  );
}

/** Returns the quote's total less `stages`, which is negative if they exceed it. */
export function calculateUnscheduledCents(
  quote: Quote,
  stages: readonly Expense[],
): number {
  return calculateQuoteTotal(quote).totalCents - sumExpenseCents(stages);
}

export function getStageCategoryId(quote: Quote): string {
  return quote.isMainContract
    ? MAIN_CONTRACT_CATEGORY_ID
    : (quote.items[0]?.categoryId ?? MAIN_CONTRACT_CATEGORY_ID);
}

export function getStageTask(
  expense: Pick<Expense, 'taskId'>,
  { taskById }: TaskLookup,
): ScheduledTask | undefined {
  return expense.taskId === null ? undefined : taskById.get(expense.taskId);
}

/** A stage is due when its task is projected to finish, and any other expense on its own date. */
export function getDueDate(
  expense: Pick<Expense, 'taskId' | 'date'>,
  schedule: TaskLookup,
  today: string,
): string {
  const task = getStageTask(expense, schedule);
  if (!task) {
    return expense.date;
  }
  const isDoneEarly = task.status === 'done' && today < task.projectedFinish;
  return isDoneEarly ? today : task.projectedFinish;
}

/** Also true once `dueDate` has passed. */
export function isDueSoon(dueDate: string, today: string): boolean {
  return countDaysBetween(today, dueDate) <= DUE_SOON_DAY_COUNT;
}
