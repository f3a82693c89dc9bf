import { buildExpense } from '../../../../test/factories';
import { groupExpenses } from '../domain/groupExpenses';

test('lists each month before its expenses, newest first', () => {
  const items = groupExpenses(
    ['2026-12-31', '2027-01-20', '2027-01-05'].map(date =>
      buildExpense({ date }),
    ),
  );

  expect(
    items.map(item =>
      item.type === 'month'
        ? item.date
        : `${item.position} ${item.expense.date}`,
    ),
  ).toEqual([
    '2027-01-01',
    'first 2027-01-20',
    'last 2027-01-05',
    '2026-12-01',
    'only 2026-12-31',
  ]);
});

test('lists the later entry first within one date', () => {
  const earlier = buildExpense({ createdAt: '2027-03-01T01:00:00.000Z' });
  const later = buildExpense({ createdAt: '2027-03-01T02:00:00.000Z' });

  expect(groupExpenses([earlier, later])).toMatchObject([
    { type: 'month' },
    { expense: later },
    { expense: earlier },
  ]);
});

test('keeps a running total that is net of refunds', () => {
  const items = groupExpenses([
    buildExpense({ date: '2027-01-10', amount: 100.1 }),
    buildExpense({ date: '2027-02-10', amount: 30.2, isRefund: true }),
    buildExpense({ date: '2027-03-10', amount: 5 }),
  ]);

  expect(items.filter(item => item.type === 'month')).toMatchObject([
    { monthCents: 500, runningCents: 7490 },
    { monthCents: -3020, runningCents: 6990 },
    { monthCents: 10_010, runningCents: 10_010 },
  ]);
});
