import { screen, within } from '@testing-library/react-native';

import { chooseSegment, renderCosts } from './renderCosts';
import { buildChangeOrder } from '../../../../test/factories';
import {
  fillField,
  openTab,
  pressButton,
  USER_EMAIL,
} from '../../../../test/renderApp';
import { selectOption } from '../../../../test/selectOption';
import { TestDevice } from '../../../../test/TestDevice';
import { THEME_COLORS } from '../../../shared/ui/theme/colors';

async function addExpense(amount: string, note: string) {
  await pressButton('Add expense');
  await fillField('Amount', amount);
  await selectOption('Category', 'flooring');
  await fillField('Note', note);
  await pressButton('Save');
  await screen.findByText(note);
}

test('check 8: expenses above the budget turn the bar red and show the amount over', async () => {
  await renderCosts({}, 'Overview');
  await pressButton('Set a budget');
  await fillField('Budget', '10,000');
  await pressButton('Save budget');
  await screen.findByText('Budget $10,000');

  await openTab('Costs');
  await addExpense('6000', 'Vinyl');
  await addExpense('5000', 'Skirting');
  await openTab('Overview');

  expect(await screen.findByText('$1,000 over budget')).toBeOnTheScreen();
  const bar = screen.getByRole('progressbar', {
    name: '$11,000 paid and $11,000 committed of a $10,000 budget',
  });
  expect(within(bar).getAllByTestId('progress-fill')[0]).toHaveStyle({
    backgroundColor: THEME_COLORS.light.destructive,
  });
});

test('check 9: approving +$2,000 and 3 days raises the forecast and moves Handover', async () => {
  await renderCosts({
    changeOrder: [buildChangeOrder({ costDelta: 2000, daysDelta: 3 })],
  });
  await chooseSegment('Changes');
  await screen.findByText('Forecast $32,000 · Handover Sat 8 May');

  await pressButton(/^Approve: /);
  await pressButton('Approve change');

  expect(
    await screen.findByText('Forecast $34,000 · Handover Wed 12 May'),
  ).toBeOnTheScreen();
});

test('check 11: an expense added offline reaches a second device after reconnecting', async () => {
  const { api, services, setOnline, expectSynced } = await renderCosts();
  setOnline(false);
  await addExpense('120.50', 'Door handles');
  await screen.findByRole('button', { name: /^Offline · .* waiting to sync/ });

  setOnline(true);
  await expectSynced('expense', [{ note: 'Door handles' }]);
  const { apiBaseUrl, clock } = services;
  const secondDevice = await TestDevice.open(
    { apiBaseUrl, clock, fetch: api.fetch },
    api.createSession(USER_EMAIL),
  );
  await secondDevice.sync();

  expect(await secondDevice.list('expense')).toMatchObject([
    { amount: 120.5, note: 'Door handles' },
  ]);
});
