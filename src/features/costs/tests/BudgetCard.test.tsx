import { screen, within } from '@testing-library/react-native';

import { buildFlooringProject, renderCosts } from './renderCosts';
import { buildChangeOrder, buildExpense } from '../../../../test/factories';
import { fillField, pressButton } from '../../../../test/renderApp';

function renderBudget(
  budgetSgd: number | null,
  records: Parameters<typeof renderCosts>[0] = {},
) {
  return renderCosts(
    { project: [buildFlooringProject(budgetSgd)], ...records },
    'Overview',
  );
}

test('is not over budget when expenses equal the budget to the cent', async () => {
  await renderBudget(10_000, {
    expense: [4329.1, 3910.8, 1760.1].map(amount => buildExpense({ amount })),
  });

  expect(await screen.findByText('Exactly on budget')).toBeOnTheScreen();
});

test('warns when the forecast exceeds the budget', async () => {
  await renderBudget(35_000, {
    expense: [buildExpense({ amount: 6000, categoryId: 'appliances' })],
  });

  expect(
    await screen.findByText('Forecast is $3,000 above budget'),
  ).toBeOnTheScreen();
});

test('warns when committed spend exceeds the forecast', async () => {
  await renderBudget(50_000, { expense: [buildExpense({ amount: 33_000 })] });

  expect(
    await screen.findByText('Committed is $1,000 above the forecast'),
  ).toBeOnTheScreen();
});

test.each([
  [12_570.9, '$12,570 left'],
  [99.9, '$99.90 left'],
])('shows a remainder of %d as "%s"', async (budgetSgd, text) => {
  await renderBudget(budgetSgd);

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('marks the budget on a bar that exceeds it', async () => {
  await renderBudget(10_000, { expense: [buildExpense({ amount: 12_500 })] });

  expect(await screen.findByTestId('limit-marker')).toHaveStyle({
    left: '80%',
  });
});

describe('spend on work outside the scope', () => {
  const expense = [buildExpense({ amount: 4500, categoryId: 'aircon' })];

  test('is stated on the card, and leaves the forecast unchanged', async () => {
    await renderBudget(35_000, { expense });

    expect(
      await screen.findByText('$4,500 of work is not in the forecast'),
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: /^Forecast \$32,000/ }),
    ).toBeOnTheScreen();
  });

  test('is named in the forecast sheet', async () => {
    await renderBudget(35_000, { expense });

    await pressButton(/^Review work/);

    expect(
      await screen.findByText('$4,500 of your spending is not counted'),
    ).toBeOnTheScreen();
    expect(screen.getByText(/outside your scope: Aircon\./)).toBeOnTheScreen();
  });

  test('links to Edit scope', async () => {
    await renderBudget(35_000, { expense });
    await pressButton(/^Review work/);

    await pressButton('Edit scope');

    expect(
      await screen.findByRole('heading', { name: 'Edit scope' }),
    ).toBeOnTheScreen();
  });
});

test('breaks the forecast down into its terms', async () => {
  await renderBudget(null, {
    changeOrder: [buildChangeOrder({ status: 'approved' })],
    expense: [buildExpense({ amount: 6000, categoryId: 'appliances' })],
  });

  await pressButton(/^Forecast \$40,000/);

  const sheet = within(
    await screen.findByLabelText('How the forecast adds up'),
  );
  expect(sheet.getByText('$32,000')).toBeOnTheScreen();
  expect(sheet.getByText('+$2,000')).toBeOnTheScreen();
  expect(sheet.getByText('+$6,000')).toBeOnTheScreen();
});

test('sets the budget from a suggestion', async () => {
  await renderBudget(null);
  await pressButton('Set a budget');

  await pressButton('With 10% spare · $35,200');
  await pressButton('Save budget');

  expect(await screen.findByText('Budget $35,200')).toBeOnTheScreen();
});

test('asks before closing the sheet with an unsaved budget', async () => {
  await renderBudget(35_000);
  await pressButton('Budget $35,000, edit');
  await fillField('Budget', '40000');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('asks for a budget again after it is removed', async () => {
  await renderBudget(35_000);
  await pressButton('Budget $35,000, edit');

  await pressButton('Remove budget');

  expect(await screen.findByText('No budget yet')).toBeOnTheScreen();
});
