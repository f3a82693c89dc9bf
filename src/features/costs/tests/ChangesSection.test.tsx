import { screen, waitFor } from '@testing-library/react-native';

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

test.each([
  ['-800', 'Saves', '800'],
  ['\u2212800', 'Saves', '800'],
  ['+2,000', 'Adds', '2,000'],
])('reads the sign of "%s" as %s', async (text, direction, cost) => {
  await renderChanges({});
  await pressButton('Add change order');

  await fillField('Cost difference', text);

  expect(
    await screen.findByRole('radio', { name: direction, checked: true }),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Cost difference')).toHaveDisplayValue(cost);
});

test('clears the error under the cost once days are added', async () => {
  const message = 'Enter a cost difference or days added';
  await renderChanges({});
  await pressButton('Add change order');
  await pressButton('Save');
  await screen.findByText(message);

  await fillField('Days added', '3');

  await waitFor(() => expect(screen.queryByText(message)).toBeNull());
});

describe('changing an approved +$2,000 order with an expense to a saving of $800', () => {
  async function editOrder(isPaid: boolean) {
    const app = await renderChanges({
      changeOrder: [approvedOrder],
      expense: [
        buildExpense({
          changeOrderId: approvedOrder.id,
          amount: 2000,
          paid: isPaid,
        }),
      ],
    });
    await pressButton(/^Extra power points/);
    await fillField('Cost difference', '-800');
    return app;
  }

  test('says what happens to an unpaid expense', async () => {
    await editOrder(false);

    expect(
      await screen.findByText('Its expense becomes a refund of $800'),
    ).toBeOnTheScreen();
  });

  test('turns an unpaid expense into that refund', async () => {
    const { expectSynced } = await editOrder(false);

    await pressButton('Save');

    await expectSynced('changeOrder', [{ costDelta: -800 }]);
    await expectSynced('expense', [{ amount: 800, isRefund: true }]);
  });

  test('does not label a paid expense as a refund', async () => {
    await editOrder(true);

    await pressButton('Save');

    await screen.findByText(/^Forecast \$31,200/);
    expect(
      screen.getByRole('button', { name: /^View expense: / }),
    ).toBeOnTheScreen();
  });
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
