import { act, screen, waitFor } from '@testing-library/react-native';

import { buildPlannedProject } from '../../../../test/buildPlannedProject';
import {
  pressButton,
  renderApp,
  renderProject,
  USER_EMAIL,
} from '../../../../test/renderApp';

async function openAccountWithOfflineEdit() {
  const app = await renderProject('Estimate', {
    records: buildPlannedProject(),
  });
  act(() => app.setOnline(false));
  await pressButton('Set as budget');
  await screen.findByText(/^Budget set to/);
  await pressButton('Back');
  await pressButton('Account');
  return app;
}

async function expectSignInScreen() {
  expect(await screen.findByLabelText('E-mail')).toHaveDisplayValue('');
}

test.each([USER_EMAIL, 'Everything is synced', 'RenoKira 1.0.0'])(
  'Account shows "%s"',
  async text => {
    await renderApp();

    await pressButton('Account');

    expect(await screen.findByText(text)).toBeOnTheScreen();
  },
);

test('the sync row counts the changes that are waiting', async () => {
  await openAccountWithOfflineEdit();

  expect(
    await screen.findByText('Offline · 1 change waiting to sync'),
  ).toBeOnTheScreen();
});

test("signing out revokes the server's session", async () => {
  const { api } = await renderApp();
  await pressButton('Account');

  await pressButton('Sign out');

  await expectSignInScreen();
  await waitFor(() => expect(api.usersByToken.size).toBe(0));
});

test('signing out with an unsynced edit warns first', async () => {
  await openAccountWithOfflineEdit();

  await pressButton('Sign out');

  expect(await screen.findByText(/you would lose 1 change/)).toBeOnTheScreen();
});

test('staying signed in keeps the edit for the next sync', async () => {
  const { api, setOnline, userId } = await openAccountWithOfflineEdit();
  await pressButton('Sign out');

  await pressButton('Stay signed in');
  act(() => setOnline(true));

  await waitFor(() =>
    expect(api.listRecords(userId, 'project')[0]?.budgetSgd).toBeGreaterThan(0),
  );
});

test('signing out anyway works offline and clears the device', async () => {
  const { services, userId } = await openAccountWithOfflineEdit();
  await pressButton('Sign out');

  await pressButton('Sign out anyway');

  await expectSignInScreen();
  await waitFor(async () =>
    expect((await services.keyValueStore.getAllKeys()).join()).not.toContain(
      userId,
    ),
  );
});
