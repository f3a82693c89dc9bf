import { describePaymentStatus } from '../domain/describePaymentStatus';

const TODAY = '2027-03-01';
const BILL = { paid: false, isRefund: false };

test.each([
  ['2027-02-28', 'Unpaid since 28 Feb', 'destructive'],
  ['2027-03-01', 'Due today', 'warning'],
  ['2027-03-08', 'Due 8 Mar', 'warning'],
  ['2027-03-09', 'Due 9 Mar', 'neutral'],
])('on 1 March, describes a bill due on %s as "%s"', (dueDate, label, tone) => {
  expect(describePaymentStatus(BILL, dueDate, TODAY)).toMatchObject({
    label,
    tone,
  });
});

test.each([
  ['2027-02-28', 'Mark paid'],
  ['2027-03-08', 'Mark paid'],
  ['2027-03-09', undefined],
])(
  'on 1 March, the action of a bill due on %s is %s',
  (dueDate, actionLabel) => {
    expect(describePaymentStatus(BILL, dueDate, TODAY).actionLabel).toBe(
      actionLabel,
    );
  },
);

test('never describes a refund as overdue', () => {
  expect(
    describePaymentStatus({ ...BILL, isRefund: true }, '2027-01-01', TODAY),
  ).toEqual({
    label: 'Refund to come',
    tone: 'neutral',
    actionLabel: 'Mark received',
  });
});
