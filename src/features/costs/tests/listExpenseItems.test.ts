import { buildExpense } from '../../../../test/factories';
import type { Expense } from '../../../shared/api/records';
import { listExpenseItems } from '../domain/listExpenseItems';

function listItems(expenses: Expense[], isUpcomingExpanded = false) {
  return listExpenseItems(expenses, {
    schedule: { taskById: new Map() },
    today: '2027-03-01',
    isUpcomingExpanded,
  });
}

const futureBills = ['2027-05-01', '2027-03-02', '2027-04-01'].map(date =>
  buildExpense({ date }),
);

test('lists the next two future bills, soonest first, under the total of all', () => {
  expect(listItems(futureBills)).toMatchObject([
    { type: 'upcoming', count: 3, cents: 30_000 },
    { expense: { date: '2027-03-02' }, position: 'first' },
    { expense: { date: '2027-04-01' }, position: 'last' },
  ]);
});

test('lists every future bill when expanded', () => {
  expect(listItems(futureBills, true).at(-1)).toMatchObject({
    expense: { date: '2027-05-01' },
  });
});

test('treats an unpaid stage as upcoming even after its date', () => {
  const stage = buildExpense({ quoteId: 'quote', date: '2027-02-01' });

  expect(listItems([stage])).toMatchObject([
    { type: 'upcoming' },
    { expense: stage },
  ]);
});

test("keeps today's unpaid bill in its month, and future bills out of the running total", () => {
  const items = listItems([
    ...futureBills,
    buildExpense({ date: '2027-03-01', amount: 5 }),
  ]);

  expect(items.filter(item => item.type === 'month')).toMatchObject([
    { date: '2027-03-01', runningCents: 500 },
  ]);
});
