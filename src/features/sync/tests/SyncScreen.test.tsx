import { act, screen } from '@testing-library/react-native';

import {
  buildExpense,
  buildProject,
  PROJECT_ID,
} from '../../../../test/factories';
import {
  fillField,
  pressButton,
  renderApp,
  renderProject,
  USER_EMAIL,
} from '../../../../test/renderApp';
import { storeSession } from '../../../../test/storeSession';
import { openUserSession } from '../../../shared/application/session/UserSession';

const expense = buildExpense({ amount: 500, note: 'Tiling deposit' });

/** Starts the app offline, with a change to the expense's amount in its queue. */
async function renderWithQueuedAmount(amount: number) {
  const app = await renderApp({
    records: { project: [buildProject()], expense: [expense] },
    isSignedIn: false,
  });
  await screen.findByLabelText('E-mail');
  const credentials = app.api.createSession(USER_EMAIL);
  await storeSession(app.services, credentials);
  const { writer } = await openUserSession(
    app.services,
    credentials,
    jest.fn(),
  );
  await writer.update('expense', PROJECT_ID, expense.id, { amount });
  app.setOnline(false);
  app.restartApp();
  await screen.findByText('Offline · 1 change waiting to sync');
  return app;
}

async function renderRejection() {
  const app = await renderWithQueuedAmount(0);
  act(() => app.setOnline(true));
  await pressButton('1 change needs attention');
  await screen.findByText('Tiling deposit');
  return app;
}

describe('Sync screen', () => {
  test('says that changes are safe while offline', async () => {
    await renderWithQueuedAmount(650);

    await pressButton(/^Offline/);

    expect(
      await screen.findByText(
        "1 change is saved on this phone and will sync when you're back online.",
      ),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Sync now' })).toBeDisabled();
  });

  test('lists the changes that are waiting', async () => {
    await renderWithQueuedAmount(650);

    await pressButton(/^Offline/);

    expect(
      await screen.findByText('$650 expense · Tampines flat'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Edited')).toBeOnTheScreen();
  });

  test('lists a photo that is waiting', async () => {
    const { setOnline } = await renderProject('Photos', {
      records: { project: [buildProject()] },
    });
    act(() => setOnline(false));
    await pressButton('Add photo');
    await pressButton('Take photo');
    await pressButton('Save');
    await screen.findByRole('heading', { name: 'Photos' });

    await pressButton(/^Offline · 1 photo/);

    expect(await screen.findByText('1 photo')).toBeOnTheScreen();
    expect(screen.queryByText('No changes waiting')).not.toBeOnTheScreen();
  });

  test('syncs on request once the server is reachable again', async () => {
    const { api, services, userId } = await renderWithQueuedAmount(650);
    act(() => services.connectivity.setOnline(true));
    await pressButton(/^Can't sync/);
    await screen.findByText("Can't sync right now");

    api.isReachable = true;
    await pressButton('Sync now');

    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
    expect(api.listRecords(userId, 'expense')).toMatchObject([{ amount: 650 }]);
  });

  test('explains a rejected change', async () => {
    await renderRejection();

    expect(screen.getByText("The amount isn't valid.")).toBeOnTheScreen();
    expect(screen.getByText('$0 expense · Tampines flat')).toBeOnTheScreen();
  });

  test('syncs a rejected change after Edit corrects it', async () => {
    const { api, userId } = await renderRejection();

    await pressButton('Edit Tiling deposit');
    await fillField('Amount', '650');
    await pressButton(/^Save/);

    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
    expect(api.listRecords(userId, 'expense')).toMatchObject([{ amount: 650 }]);
  });

  test('removes a rejected change after Discard is confirmed', async () => {
    await renderRejection();

    await pressButton('Discard Tiling deposit');
    await screen.findByText(
      'The expense goes back to the version saved in your account.',
    );
    await pressButton('Discard change');

    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
  });
});

describe('sync notices', () => {
  test('announce that waiting changes have synced', async () => {
    const { setOnline } = await renderWithQueuedAmount(650);

    act(() => setOnline(true));

    expect(
      await screen.findByText('Your changes are synced'),
    ).toBeOnTheScreen();
  });

  test('announce a rejection', async () => {
    const { setOnline } = await renderWithQueuedAmount(0);

    act(() => setOnline(true));

    expect(
      await screen.findByText("A change couldn't be synced"),
    ).toBeOnTheScreen();
  });
});
