import type { Expense } from '../../../shared/api/records';
import { toCents } from '../../../shared/domain/money/cents';
import { parseAmount } from '../../../shared/domain/money/parseAmount';

const STATUS_PREDICATES = {
  all: () => true,
  unpaid: (expense: Expense) => !expense.paid,
  paid: (expense: Expense) => expense.paid,
  refunds: (expense: Expense) => expense.isRefund,
};

export type StatusFilter = keyof typeof STATUS_PREDICATES;

export interface ExpenseFilter {
  status: StatusFilter;
  query: string;
}

export const NO_FILTER: ExpenseFilter = { status: 'all', query: '' };

export interface NameLookup {
  getCategoryName: (categoryId: string) => string;
  findVendorName: (vendorId: string | null) => string | undefined;
}

function createWordMatcher(
  word: string,
): (text: string, cents: number) => boolean {
  const amount = parseAmount(word);
  const queryCents = 'cents' in amount ? amount.cents : null;
  // A whole-dollar query also finds amounts with cents: "120" finds $120.50.
  return (text, cents) =>
    text.includes(word) ||
    cents === queryCents ||
    cents - (cents % 100) === queryCents;
}

/** Keeps the expenses of `status` in which every word of `query` matches the note, vendor, category or amount. */
export function filterExpenses(
  expenses: readonly Expense[],
  { status, query }: ExpenseFilter,
  names: NameLookup,
): Expense[] {
  const matchers = query
    .toLowerCase()
    .split(/\s+/)
    .filter(Boolean)
    .map(createWordMatcher);
  const expensesOfStatus = expenses.filter(STATUS_PREDICATES[status]);
  if (matchers.length === 0) {
    return expensesOfStatus;
  }
  return expensesOfStatus.filter(({ note, vendorId, categoryId, amount }) => {
    const text = [
      note,
      names.findVendorName(vendorId),
      names.getCategoryName(categoryId),
    ]
      .join(' ')
      .toLowerCase();
    return matchers.every(isMatch => isMatch(text, toCents(amount)));
  });
}
