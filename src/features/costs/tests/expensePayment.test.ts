import { buildExpense } from '../../../../test/factories';
import { getPaymentFields } from '../domain/expensePayment';

test("paying a stage writes its amount, so that another device's revision cannot change it", () => {
  const stage = buildExpense({ quoteId: 'quote', amount: 5000 });

  expect(getPaymentFields(stage, '2027-03-01')).toEqual({
    paid: true,
    date: '2027-03-01',
    amount: 5000,
  });
});

test("paying a change order's expense writes its amount and keeps its date", () => {
  const expense = buildExpense({
    changeOrderId: 'order',
    amount: 500,
    date: '2027-02-20',
  });

  expect(getPaymentFields(expense, '2027-03-01')).toEqual({
    paid: true,
    amount: 500,
  });
});
