import { getNewExpenseFormValues } from '../domain/expenseForm';

test('a form opened for a refund starts as a received refund', () => {
  expect(
    getNewExpenseFormValues({ today: '2027-03-01', isRefund: true }),
  ).toMatchObject({ isRefund: true, paid: true });
});
