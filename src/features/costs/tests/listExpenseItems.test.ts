import { buildExpense } from '../../../../test/factories';
import type { Expense } from '../../../shared/api/records';
import { listExpenseItems } from '../domain/listExpenseItems';

function listItems(expenses: Expense[], isUnpaidExpanded = false) {
  return listExpenseItems(expenses, {
    schedule: { taskById: new Map() },
    today: '2027-03-01',
    isUnpaidExpanded,
  });
}

const futureBills = ['2027-05-01', '2027-03-02', '2027-04-01'].map(date =>
  buildExpense({ date }),
);

test('lists the next two future bills, soonest first, under the total of all', () => {
  expect(listItems(futureBills)).toMatchObject([
    { type: 'unpaid', count: 3, cents: 30_000 },
    { expense: { date: '2027-03-02' }, position: 'first' },
    { expense: { date: '2027-04-01' }, position: 'last' },
  ]);
});

test('lists every future bill when expanded', () => {
  expect(listItems(futureBills, true).at(-1)).toMatchObject({
    expense: { date: '2027-05-01' },
  });
});

test('lists an overdue bill before the future ones', () => {
  const overdueBill = buildExpense({ date: '2027-01-15' });

  expect(listItems([...futureBills, overdueBill])[1]).toMatchObject({
    expense: overdueBill,
  });
});

test('lists a refund still to come after the bills', () => {
  const refund = buildExpense({ date: '2027-01-15', isRefund: true });

  expect(listItems([refund, ...futureBills], true).at(-1)).toMatchObject({
    expense: refund,
  });
});

test('keeps unpaid bills out of the running total', () => {
  const items = listItems([
    buildExpense({ date: '2027-02-10' }),
    buildExpense({ date: '2027-03-01', amount: 5, paid: true }),
  ]);

  expect(items.filter(item => item.type === 'month')).toMatchObject([
    { date: '2027-03-01', runningCents: 500 },
  ]);
});
