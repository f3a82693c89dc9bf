import { screen, waitFor } from '@testing-library/react-native';

import { chooseSegment, renderCosts } from './renderCosts';
import {
  buildExpense,
  buildQuote,
  buildTask,
  buildVendor,
} from '../../../../test/factories';
import { fillField, pressButton } from '../../../../test/renderApp';

const tiler = buildVendor({ name: 'Ah Seng Tiling' });
const records = {
  vendor: [tiler],
  expense: [
    buildExpense({
      note: 'Vinyl',
      amount: 3000,
      vendorId: tiler.id,
      paid: true,
    }),
    buildExpense({
      note: 'Fridge',
      amount: 1500,
      categoryId: 'appliances',
      date: '2027-02-10',
      paid: true,
    }),
  ],
};

test("shows each month's total and the running total", async () => {
  await renderCosts(records);

  expect(await screen.findByText('$3,000 · total $4,500')).toBeOnTheScreen();
});

test('marks an expense paid with one tap and keeps its date', async () => {
  const { expectSynced } = await renderCosts({
    expense: [buildExpense({ note: 'Fridge', date: '2027-02-10' })],
  });

  await pressButton('Mark paid: Fridge');

  await expectSynced('expense', [{ paid: true, date: '2027-02-10' }]);
});

test('dates the payment of a future bill today', async () => {
  const { expectSynced } = await renderCosts({
    expense: [buildExpense({ note: 'Fridge', date: '2027-03-05' })],
  });

  await pressButton('Mark paid: Fridge');

  await expectSynced('expense', [{ paid: true, date: '2027-03-01' }]);
});

test('warns before a stage is paid ahead of its task, then dates the payment today', async () => {
  const quote = buildQuote({ status: 'accepted' });
  const task = buildTask();
  const stage = buildExpense({
    note: 'Completion',
    quoteId: quote.id,
    taskId: task.id,
    date: '2027-03-05',
  });
  const { expectSynced } = await renderCosts({
    task: [task],
    quote: [quote],
    expense: [stage],
  });

  await pressButton('Mark paid: Completion');
  await screen.findByText('Pay ahead of the work?');
  await pressButton('Mark as paid');

  await expectSynced('expense', [{ paid: true, date: '2027-03-01' }]);
});

test('shows further unpaid expenses on request', async () => {
  await renderCosts({
    expense: ['04', '05', '06'].map(month =>
      buildExpense({ note: `Instalment ${month}`, date: `2027-${month}-01` }),
    ),
  });

  await pressButton('Show all 3 unpaid expenses');

  expect(await screen.findByText('Instalment 06')).toBeOnTheScreen();
});

test('lists only the expenses that match the search', async () => {
  await renderCosts(records);
  await pressButton('Search and filter');

  await fillField('Search expenses', 'ah seng');

  await waitFor(() => expect(screen.queryByText('Fridge')).toBeNull());
  expect(screen.getByText('Vinyl')).toBeOnTheScreen();
});

test('hides the summary before the first letter, so that typing does not move the field', async () => {
  await renderCosts(records);

  await pressButton('Search and filter');

  expect(await screen.findByLabelText('Search expenses')).toBeOnTheScreen();
  expect(screen.queryByText('Committed')).toBeNull();
});

test('lists every expense again when the search is closed', async () => {
  await renderCosts(records);
  await pressButton('Search and filter');
  await fillField('Search expenses', 'ah seng');

  await pressButton('Close search');

  expect(await screen.findByText('Fridge')).toBeOnTheScreen();
});

test('offers to clear a filter that matches nothing', async () => {
  await renderCosts(records);
  await pressButton('Search and filter');
  await chooseSegment('Refunds');
  await screen.findByText('No matching expenses');

  await pressButton('Show all expenses');

  expect(await screen.findByText('Vinyl')).toBeOnTheScreen();
});

test("opens a category's expenses from its bar, beside its estimate", async () => {
  await renderCosts(records);

  await pressButton('Flooring, $3,000 of $32,000 estimated');

  expect(
    await screen.findByText('$29,000 of the estimate left'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Vinyl')).toBeOnTheScreen();
  expect(screen.queryByText('Fridge')).toBeNull();
});

test('opens the expenses without a vendor from their bar', async () => {
  await renderCosts(records);
  await chooseSegment('By vendor');

  await pressButton('No vendor, $1,500');

  expect(
    await screen.findByRole('heading', { name: 'No vendor' }),
  ).toBeOnTheScreen();
  expect(screen.getByText('Fridge')).toBeOnTheScreen();
  expect(screen.queryByText('Vinyl')).toBeNull();
});
