import { buildExpense } from '../../../../test/factories';
import {
  filterExpenses,
  NO_FILTER,
  type ExpenseFilter,
} from '../domain/filterExpenses';

const expenses = [
  buildExpense({
    note: 'Oak vinyl',
    amount: 1200.5,
    vendorId: 'tiler',
    paid: true,
  }),
  buildExpense({
    note: '冰箱 (2-door)',
    amount: 999,
    categoryId: 'appliances',
  }),
  buildExpense({ note: 'Spare tiles', amount: 40, isRefund: true, paid: true }),
];

function listNotes(filter: Partial<ExpenseFilter>): string[] {
  return filterExpenses(
    expenses,
    { ...NO_FILTER, ...filter },
    {
      getCategoryName: categoryId => categoryId,
      findVendorName: vendorId => (vendorId ? 'Ah Seng' : undefined),
    },
  ).map(expense => expense.note);
}

test.each([
  ['paid', ['Oak vinyl', 'Spare tiles']],
  ['unpaid', ['冰箱 (2-door)']],
  ['refunds', ['Spare tiles']],
] as const)('filters by the status %s', (status, expected) => {
  expect(listNotes({ status })).toEqual(expected);
});

test.each([
  ['the note, without case', 'VINYL', 'Oak vinyl'],
  ['the vendor', 'ah seng', 'Oak vinyl'],
  ['the category', 'appl', '冰箱 (2-door)'],
  ['the exact amount', '$1,200.50', 'Oak vinyl'],
  ['the whole dollars of the amount', '1200', 'Oak vinyl'],
  ['words in different fields', 'flooring spare', 'Spare tiles'],
  ['Chinese text and punctuation', '冰箱 (', '冰箱 (2-door)'],
])('searches %s', (_subject, query, expected) => {
  expect(listNotes({ query })).toEqual([expected]);
});
