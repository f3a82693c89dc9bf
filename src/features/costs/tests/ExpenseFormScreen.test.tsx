import { fireEvent, screen } from '@testing-library/react-native';

import { chooseSegment, renderCosts } from './renderCosts';
import { buildExpense, buildQuote } from '../../../../test/factories';
import { fillField, pressButton } from '../../../../test/renderApp';

async function startExpense(amount: string) {
  const app = await renderCosts();
  await pressButton('Add expense');
  await fillField('Amount', amount);
  await chooseSegment('Flooring');
  return app;
}

async function pickDate(date: string) {
  await pressButton(/^Date, /);
  await fillField('Date picker', date);
}

function togglePaid() {
  fireEvent.press(screen.getByRole('switch', { name: 'Paid' }));
}

test('saves a paid expense dated today from an amount and a suggested category', async () => {
  const { expectSynced } = await startExpense('$1,200.50');

  await pressButton('Save');

  await expectSynced('expense', [
    {
      amount: 1200.5,
      categoryId: 'flooring',
      date: '2027-03-01',
      paid: true,
      vendorId: null,
    },
  ]);
});

test('saves a new expense with a future date as unpaid', async () => {
  const { expectSynced } = await startExpense('50');

  await pickDate('2027-03-02');
  await pressButton('Save');

  await expectSynced('expense', [{ date: '2027-03-02', paid: false }]);
});

test('turns Paid on again when a future date is corrected', async () => {
  await startExpense('50');
  await pickDate('2027-03-02');

  await pickDate('2027-02-02');

  expect(screen.getByRole('switch', { name: 'Paid' })).toBeChecked();
});

test('leaves Paid as the user set it when the date changes', async () => {
  await startExpense('50');
  togglePaid();

  await pickDate('2027-02-02');

  expect(screen.getByRole('switch', { name: 'Paid' })).not.toBeChecked();
});

test('dates the payment of a bill due next month today', async () => {
  const { expectSynced } = await renderCosts({
    expense: [buildExpense({ note: 'Fridge', date: '2027-04-10' })],
  });
  await pressButton(/^Fridge/);

  togglePaid();
  await pressButton('Save');

  await expectSynced('expense', [{ paid: true, date: '2027-03-01' }]);
});

test('names what is wrong beside each field and keeps the text', async () => {
  await renderCosts();
  await pressButton('Add expense');
  await fillField('Amount', '12,50');

  await pressButton('Save');

  expect(
    await screen.findByText(
      'Use a full stop for cents and commas for thousands',
    ),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('alert', { name: 'Choose a category' }),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('12,50');
});

test('saves once after a double tap', async () => {
  const { expectSynced } = await startExpense('50');
  const saveButton = screen.getByRole('button', { name: 'Save' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);

  await expectSynced('expense', [{ amount: 50 }]);
});

test('shows a failed save and keeps the input', async () => {
  const { services } = await startExpense('50');
  jest
    .spyOn(services.keyValueStore, 'setMany')
    .mockRejectedValue(new Error('The disk is full.'));

  await pressButton('Save');

  expect(
    await screen.findByText(/^Couldn't save on this phone/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('50');
});

test('keeps the input when the user declines to discard it', async () => {
  await startExpense('50');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('50');
});

test('closes without saving when the user discards the input', async () => {
  await startExpense('50');

  await pressButton('Back');
  await pressButton('Discard');

  expect(await screen.findByText('No expenses yet')).toBeOnTheScreen();
});

test('creates and selects a vendor without leaving the form', async () => {
  await startExpense('50');

  await pressButton('New vendor');
  await fillField('Name', 'Ah Huat 装修');
  await pressButton('Add vendor');

  expect(
    await screen.findByRole('button', { name: 'Vendor, Ah Huat 装修' }),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('50');
});

test('lists a refund with a minus sign', async () => {
  await startExpense('50');
  fireEvent.press(screen.getByRole('switch', { name: 'Refund' }));

  await pressButton('Save');

  expect(
    await screen.findByRole('button', { name: /−\$50\.00.*Refunded/ }),
  ).toBeOnTheScreen();
});

test('saves an edit to the existing expense', async () => {
  const expense = buildExpense({ note: 'Vinyl', paid: true });
  const { expectSynced } = await renderCosts({ expense: [expense] });
  await pressButton(/^Vinyl/);
  await fillField('Amount', '250');

  await pressButton('Save');

  await expectSynced('expense', [
    { id: expense.id, amount: 250, note: 'Vinyl' },
  ]);
});

test('saves a new expense when another device deleted the one being edited', async () => {
  const expense = buildExpense({ note: 'Vinyl', paid: true });
  const { api, setOnline, expectSynced } = await renderCosts({
    expense: [expense],
  });
  await pressButton(/^Vinyl/);
  await fillField('Amount', '250');
  setOnline(false);
  api.deleteRecord(expense.id);
  setOnline(true);
  await screen.findByText('No expenses yet', { includeHiddenElements: true });

  await pressButton('Save');

  await expectSynced('expense', [{ amount: 250, note: 'Vinyl' }]);
});

test('deletes an expense after confirmation', async () => {
  await renderCosts({ expense: [buildExpense({ note: 'Vinyl', paid: true })] });
  await pressButton(/^Vinyl/);

  await pressButton('Delete expense');
  await pressButton('Delete');

  expect(await screen.findByText('No expenses yet')).toBeOnTheScreen();
});

test('offers neither the amount nor deletion for an unpaid stage', async () => {
  const quote = buildQuote({ status: 'accepted' });
  await renderCosts({
    quote: [quote],
    expense: [buildExpense({ note: 'Deposit', quoteId: quote.id })],
  });

  await pressButton(/^Deposit/);

  expect(
    await screen.findByText('Change its amount in the payment schedule'),
  ).toBeOnTheScreen();
  expect(screen.queryByLabelText('Amount')).toBeNull();
  expect(screen.queryByRole('button', { name: 'Delete expense' })).toBeNull();
});
