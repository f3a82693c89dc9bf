import { fireEvent, screen } from '@testing-library/react-native';

import {
  continueToScope,
  createProject,
  fillProperty,
} from './newProjectSteps';
import {
  openTab,
  pressButton,
  renderApp,
  renderProject,
} from '../../../../test/renderApp';
import {
  buildSmallProject,
  serveSmallCatalogue,
} from '../../../../test/smallCatalogue';

async function findLineAmounts(): Promise<string[]> {
  return (await screen.findAllByTestId('line-amount')).map(
    amount => amount.props.children,
  );
}

test('check 1: a new account sees the empty state and New project', async () => {
  await renderApp();

  expect(
    await screen.findByText('Start your first renovation'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New project' })).toBeOnTheScreen();
});

test('check 2: the total is the sum of the lines, each quantity × standard rate', async () => {
  await renderApp({ prepare: serveSmallCatalogue });

  await createProject();
  await openTab('Estimate');

  expect(await findLineAmounts()).toEqual(['$4,200', '$508', '$2,200', '$300']);
  expect(screen.getAllByText(/ × /).map(text => text.props.children)).toEqual([
    '60 m² × $70',
    '145 ft run × $3.50',
    '100 m² × $22',
    '1 lot × $300',
  ]);
  expect(screen.getByTestId('estimate-total')).toHaveTextContent('$7,208');
});

test('check 3: Premium raises the total, with low and high 10% from it', async () => {
  await renderProject('Estimate', {
    records: buildSmallProject(),
    prepare: serveSmallCatalogue,
  });

  fireEvent.press(
    await screen.findByRole('radio', { name: 'Premium, $11,520' }),
  );

  expect(await screen.findByText('Low $10,368')).toBeOnTheScreen();
  expect(screen.getByText('High $12,672')).toBeOnTheScreen();
  expect(screen.getByTestId('estimate-total')).toHaveTextContent('$11,520');
});

test('check 4: each amount at age 25 is 1.10 times that at age 5', async () => {
  await renderApp({ prepare: serveSmallCatalogue });

  await createProject({ ageYears: '25' });
  await openTab('Estimate');

  expect(await findLineAmounts()).toEqual(['$4,620', '$558', '$2,420', '$330']);
});

test('check 5: step 2 refuses to continue without a category', async () => {
  await renderApp();
  await fillProperty();
  await continueToScope();

  await pressButton('Continue');

  expect(
    await screen.findByText('Choose at least one category of work'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Step 2 of 3')).toBeOnTheScreen();
});
