import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildPlannedProject } from '../../../../test/buildPlannedProject';
import {
  buildDefect,
  buildExpense,
  buildQuote,
  buildVendor,
} from '../../../../test/factories';
import {
  fillField,
  pressButton,
  renderProject,
} from '../../../../test/renderApp';
import { selectOption } from '../../../../test/selectOption';

const vendor = buildVendor({ name: 'Oakline' });
const plan = buildPlannedProject();
const flooringTask = plan.task.find(task => task.categoryId === 'flooring');
const quote = buildQuote({
  vendorId: vendor.id,
  isMainContract: true,
  items: [{ categoryId: 'flooring', amount: 10_000 }],
});
const acceptedQuote = { ...quote, status: 'accepted' };
const buildStage = overrides =>
  buildExpense({
    quoteId: quote.id,
    vendorId: vendor.id,
    categoryId: 'main_contract',
    ...overrides,
  });

async function renderQuotes(records = {}) {
  const { api, userId } = await renderProject('Costs', {
    records: { ...plan, vendor: [vendor], ...records },
  });
  fireEvent.press(await screen.findByRole('radio', { name: 'Quotes' }));
  return entity => api.listRecords(userId, entity);
}

async function renderQuote(records) {
  const listRecords = await renderQuotes(records);
  fireEvent.press(await screen.findByText('Oakline'));
  return listRecords;
}

async function startQuote() {
  const listRecords = await renderQuotes();
  await pressButton('Add quote');
  await selectOption('Vendor', vendor.id);
  return listRecords;
}

const listAmounts = expenses =>
  expenses.map(expense => expense.amount).sort((a, b) => a - b);

test('saves a quote with an included category, a discount and GST', async () => {
  const listRecords = await startQuote();
  await pressButton('Tick all');
  await fillField('Flooring amount', '$5,200');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Painting included' }));
  await fillField('Discount', '200');
  fireEvent.press(screen.getByRole('radio', { name: 'Add 9%' }));

  await pressButton('Save');

  await waitFor(() =>
    expect(listRecords('quote')).toMatchObject([
      {
        items: [
          { categoryId: 'flooring', amount: 5_200 },
          { categoryId: 'painting', amount: null },
        ],
        discount: 200,
        gst: 'added',
        coveredLineIds: null,
      },
    ]),
  );
});

test('refuses a quote that covers no work', async () => {
  await startQuote();

  await pressButton('Save');

  expect(
    (await screen.findAllByText('Tick the work that this quote covers'))[0],
  ).toBeOnTheScreen();
});

test('refuses a discount as large as the price', async () => {
  await startQuote();
  fireEvent.press(screen.getByRole('checkbox', { name: 'Flooring' }));
  await fillField('Flooring amount', '500');
  await fillField('Discount', '500');

  await pressButton('Save');

  expect(
    await screen.findByText('Enter less than the price, $500'),
  ).toBeOnTheScreen();
});

test('a recorded deposit becomes a stage and is not counted twice', async () => {
  const deposit = buildExpense({
    vendorId: vendor.id,
    amount: 1_000,
    paid: true,
  });
  const listRecords = await renderQuote({ quote: [quote], expense: [deposit] });
  await pressButton('Review and accept');

  await pressButton('Accept quote');

  await waitFor(() =>
    expect(
      listAmounts(
        listRecords('expense').filter(expense => expense.quoteId === quote.id),
      ),
    ).toEqual([1_000, 1_000, 1_500, 3_000, 3_500]),
  );
});

test('the last stage takes up an edit to another stage', async () => {
  const listRecords = await renderQuote({ quote: [quote] });
  await pressButton('Review and accept');
  await fillField('Stage 2 amount', '1999.99');

  await pressButton('Accept quote');

  await waitFor(() =>
    expect(listAmounts(listRecords('expense'))).toEqual([
      500.01, 1_000, 1_999.99, 3_000, 3_500,
    ]),
  );
});

test('says when the stages exceed the quote', async () => {
  await renderQuote({ quote: [quote] });
  await pressButton('Review and accept');

  await fillField('Stage 2 amount', '3000');

  expect(
    await screen.findByText('The other payments exceed the quote by $500'),
  ).toBeOnTheScreen();
});

test('asks before a stage is paid ahead of its task', async () => {
  await renderQuote({
    quote: [acceptedQuote],
    expense: [
      buildStage({
        amount: 10_000,
        note: 'Floors laid',
        taskId: flooringTask.id,
      }),
    ],
  });
  await pressButton(/^Floors laid/);

  await pressButton('Record payment');

  expect(
    await screen.findByText(
      'This stage is due when Flooring is finished, and it is 0% done.',
    ),
  ).toBeOnTheScreen();
});

test('the main action pays the stage that is due first', async () => {
  const listRecords = await renderQuote({
    quote: [acceptedQuote],
    expense: [
      buildStage({ amount: 8_000, date: '2027-04-01' }),
      buildStage({ amount: 2_000, date: '2027-03-02' }),
    ],
  });
  await pressButton('Record next payment');

  await pressButton('Record payment');

  await waitFor(() =>
    expect(listRecords('expense').filter(stage => stage.paid)).toMatchObject([
      { amount: 2_000 },
    ]),
  );
});

test('the comparison starts with the lowest quote', async () => {
  const otherVendor = buildVendor({ name: 'Northpoint' });
  const lowerQuote = buildQuote({
    vendorId: otherVendor.id,
    items: [{ categoryId: 'flooring', amount: 9_000 }],
    createdAt: '2027-02-20T00:00:00Z',
  });
  await renderQuotes({
    vendor: [vendor, otherVendor],
    quote: [quote, lowerQuote],
  });

  await pressButton('Compare 2 quotes like for like');

  const [firstColumn] = await screen.findAllByLabelText(/Like for like: /);
  expect(firstColumn).toHaveAccessibleName(/^Northpoint/);
});

test('shows open defects before the last payment', async () => {
  await renderQuote({
    quote: [acceptedQuote],
    expense: [buildStage({ amount: 10_000, note: 'Balance' })],
    defect: [buildDefect()],
  });
  await pressButton(/^Balance/);

  await pressButton('Record payment');

  expect(await screen.findByText('Kitchen: Chipped tile')).toBeOnTheScreen();
});

test('withdrawing a quote removes only its unpaid stages', async () => {
  const expense = [
    buildStage({ amount: 1_000, paid: true }),
    buildStage({ amount: 9_000 }),
  ];
  const listRecords = await renderQuote({ quote: [acceptedQuote], expense });
  await pressButton('Quote actions');
  await pressButton('Withdraw quote');

  await pressButton('Withdraw');

  await waitFor(() =>
    expect(listAmounts(listRecords('expense'))).toEqual([1_000]),
  );
});

test('an unnamed stage does not block accepting without stages', async () => {
  const listRecords = await renderQuote({ quote: [quote] });
  await pressButton('Review and accept');
  await pressButton('Add a stage');
  fireEvent.press(screen.getByRole('switch', { name: /^Pay in stages/ }));

  await pressButton('Accept quote');

  await waitFor(() =>
    expect(listRecords('quote')).toMatchObject([{ status: 'accepted' }]),
  );
});

test('says when more than the quote has been paid', async () => {
  await renderQuote({
    quote: [acceptedQuote],
    expense: [buildStage({ amount: 10_400, paid: true })],
  });

  expect(await screen.findByText('Quote overpaid by $400')).toBeOnTheScreen();
});

describe('a paid stage in the expense form', () => {
  async function openDeposit() {
    const listRecords = await renderQuote({
      quote: [acceptedQuote],
      expense: [
        buildStage({ amount: 2_000, note: 'Deposit', paid: true }),
        buildStage({ amount: 6_000 }),
        buildStage({ amount: 2_000 }),
      ],
    });
    await pressButton(/^Deposit/);
    return (amounts: number[]) =>
      waitFor(() =>
        expect(listAmounts(listRecords('expense'))).toEqual(amounts),
      );
  }

  test('a corrected amount is made up by the unpaid stages', async () => {
    const expectAmounts = await openDeposit();
    await fillField('Amount', '1000');

    await pressButton('Save');

    await expectAmounts([1_000, 2_250, 6_750]);
  });

  test('a deleted amount is due again', async () => {
    const expectAmounts = await openDeposit();
    await pressButton('Delete expense');

    await pressButton('Delete');

    await expectAmounts([2_500, 7_500]);
  });
});
