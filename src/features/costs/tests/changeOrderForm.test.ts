import { buildChangeOrder } from '../../../../test/factories';
import {
  CHANGE_ORDER_SCHEMA,
  getChangeOrderFormValues,
  type ChangeOrderFormValues,
} from '../domain/changeOrderForm';

function parseForm(values: Partial<ChangeOrderFormValues>) {
  return CHANGE_ORDER_SCHEMA.safeParse({
    ...getChangeOrderFormValues(),
    title: 'Niche',
    ...values,
  });
}

test('accepts a delay with no cost', () => {
  expect(parseForm({ direction: 'saves', days: '2' }).data).toMatchObject({
    costDelta: 0,
    daysDelta: 2,
  });
});

test.each([
  [{ cost: '', days: '' }, 'Enter a cost difference or days added'],
  [{ cost: '0', days: '0' }, 'Enter a cost difference or days added'],
  [{ cost: '10000000.01' }, 'The most you can enter is $10,000,000'],
  [{ days: '366' }, 'Enter a whole number from 0 to 365'],
  [{ cost: '5', title: '  ' }, 'Give the change a title'],
])('refuses %j', (values, message) => {
  expect(parseForm(values).error?.issues).toMatchObject([{ message }]);
});

test('opens a saving as a positive amount', () => {
  expect(
    getChangeOrderFormValues(buildChangeOrder({ costDelta: -1200.5 })),
  ).toMatchObject({ direction: 'saves', cost: '1200.50' });
});
