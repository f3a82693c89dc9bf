import { screen } from '@testing-library/react-native';

import { chooseSegment, renderCosts } from './renderCosts';
import { buildChangeOrder, buildExpense } from '../../../../test/factories';
import { fillField, pressButton } from '../../../../test/renderApp';

async function renderChanges(records: Parameters<typeof renderCosts>[0]) {
  const app = await renderCosts(records);
  await chooseSegment('Changes');
  return app;
}

const approvedOrder = buildChangeOrder({ status: 'approved' });

test('saves a proposed saving as a negative cost difference', async () => {
  const { expectSynced } = await renderChanges({});
  await pressButton('Add change order');
  await fillField('Title', 'Skip the feature wall');
  await chooseSegment('Saves');
  await fillField('Cost difference', '1200');

  await pressButton('Save');

  await expectSynced('changeOrder', [
    { costDelta: -1200, daysDelta: 0, status: 'proposed' },
  ]);
});

test('previews the forecast while the cost is typed', async () => {
  await renderChanges({});
  await pressButton('Add change order');

  await fillField('Cost difference', '500');

  expect(
    await screen.findByLabelText('Forecast moves from $32,000 to $32,500'),
  ).toBeOnTheScreen();
});

test('shows the new forecast and handover date before approving', async () => {
  await renderChanges({ changeOrder: [buildChangeOrder()] });

  await pressButton(/^Approve: /);

  expect(
    await screen.findByLabelText('Forecast moves from $32,000 to $34,000'),
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Handover moves from Sat 8 May to Wed 12 May'),
  ).toBeOnTheScreen();
});

test('leaves the forecast unchanged by a rejected order', async () => {
  await renderChanges({ changeOrder: [buildChangeOrder()] });

  await pressButton(/^Reject: /);
  await pressButton('Reject change');

  expect(await screen.findByText('Rejected')).toBeOnTheScreen();
  expect(
    screen.getByText('Forecast $32,000 · Handover Sat 8 May'),
  ).toBeOnTheScreen();
});

test("records an approved order's expense, linked to it and unpaid", async () => {
  const { expectSynced } = await renderChanges({
    changeOrder: [approvedOrder],
  });
  await pressButton(/^Record expense: /);
  await chooseSegment('Flooring');

  await pressButton('Save');

  await expectSynced('expense', [
    {
      amount: 2000,
      note: 'Extra power points',
      paid: false,
      changeOrderId: approvedOrder.id,
    },
  ]);
});

test.each([
  { answer: 'Delete expense', expectedExpenses: [] },
  { answer: 'Keep expense', expectedExpenses: [{ amount: 100 }] },
])(
  'reopening an order with an unpaid expense follows "$answer"',
  async ({ answer, expectedExpenses }) => {
    const { expectSynced } = await renderChanges({
      changeOrder: [approvedOrder],
      expense: [buildExpense({ changeOrderId: approvedOrder.id })],
    });

    await pressButton(/^Reopen: /);
    await pressButton('Reopen change');
    await pressButton(answer);

    await expectSynced('changeOrder', [{ status: 'proposed' }]);
    await expectSynced('expense', expectedExpenses);
  },
);

test('reopening an order keeps its paid expense without asking', async () => {
  const { expectSynced } = await renderChanges({
    changeOrder: [approvedOrder],
    expense: [buildExpense({ changeOrderId: approvedOrder.id, paid: true })],
  });

  await pressButton(/^Reopen: /);
  await pressButton('Reopen change');

  await expectSynced('changeOrder', [{ status: 'proposed' }]);
  await expectSynced('expense', [{ paid: true }]);
});

test('deletes an order from its form', async () => {
  await renderChanges({ changeOrder: [approvedOrder] });
  await pressButton(/^Extra power points/);

  await pressButton('Delete change order');
  await pressButton('Delete change');

  expect(await screen.findByText('No change orders yet')).toBeOnTheScreen();
});
