import { buildExpense } from '../../../../test/factories';
import { planLinkedExpense } from '../domain/planLinkedExpense';

const bill = buildExpense({ amount: 2000 });

test('an unpaid expense takes the new cost', () => {
  expect(planLinkedExpense(bill, 2000, 2500.5)).toMatchObject({
    edit: { action: 'update', fields: { amount: 2500.5, isRefund: false } },
    description: 'Its expense changes to $2,500.50',
  });
});

test('an unpaid expense is deleted when the order no longer has a cost', () => {
  expect(planLinkedExpense(bill, 2000, 0)).toMatchObject({
    edit: { action: 'delete', id: bill.id },
    description: 'Its expense and any receipts will be deleted',
  });
});

test('a paid expense is unchanged', () => {
  expect(planLinkedExpense({ ...bill, paid: true }, 2000, 2500)).toMatchObject({
    edit: null,
    description: 'Its expense stays at $2,000',
  });
});

test("an expense whose amount differs from the order's is unchanged", () => {
  expect(planLinkedExpense(bill, 4000, 4500).edit).toBeNull();
});
