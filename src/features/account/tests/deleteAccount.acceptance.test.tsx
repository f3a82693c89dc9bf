import { act, screen } from '@testing-library/react-native';

import { buildProject } from '../../../../test/factories';
import { SIGN_IN_CODE } from '../../../../test/inMemoryApi/accountRoutes';
import {
  fillField,
  pressButton,
  renderApp,
  USER_EMAIL,
} from '../../../../test/renderApp';

async function openDeletionScreen() {
  const app = await renderApp({
    records: {
      project: [
        buildProject({ name: 'Tampines resale' }),
        buildProject({
          id: '00000000-0000-4000-8000-0000000000ff',
          name: 'Bishan flat',
        }),
      ],
    },
  });
  await pressButton('Account');
  await pressButton('Delete my data');
  await screen.findByText('2 projects');
  return app;
}

async function confirmDeletion() {
  await fillField('Type DELETE to confirm', 'DELETE');
  await pressButton('Delete everything');
}

test('check 12: deleting signs the user out, and signing in again shows the empty state', async () => {
  await openDeletionScreen();

  await confirmDeletion();
  await fillField('E-mail', USER_EMAIL);
  await pressButton('E-mail me a code');
  await fillField('6-digit code', SIGN_IN_CODE);

  expect(
    await screen.findByText('Start your first renovation'),
  ).toBeOnTheScreen();
});

test("deleting leaves none of the user's keys on the device", async () => {
  const { services, userId } = await openDeletionScreen();

  await confirmDeletion();

  await screen.findByText('Your data has been deleted');
  expect((await services.keyValueStore.getAllKeys()).join()).not.toContain(
    userId,
  );
});

test.each(['', 'delete', 'DELET'])('"%s" does not confirm', async text => {
  await openDeletionScreen();

  await fillField('Type DELETE to confirm', text);

  expect(
    screen.getByRole('button', { name: 'Delete everything' }),
  ).toBeDisabled();
});

test('"delete" in lower case asks for capital letters', async () => {
  await openDeletionScreen();

  await fillField('Type DELETE to confirm', 'delete');

  expect(await screen.findByText('Use capital letters')).toBeOnTheScreen();
});

test('deleting waits for an export that is being prepared', async () => {
  const { api } = await openDeletionScreen();
  api.addRoute('GET', '/me/export', () => new Promise(() => {}));
  await fillField('Type DELETE to confirm', 'DELETE');

  await pressButton(/^Export my data/);

  await screen.findByText('Preparing your file…');
  expect(
    screen.getByRole('button', { name: 'Delete everything' }),
  ).toBeDisabled();
});

test('a failed deletion says so and keeps the projects', async () => {
  const { api, userId } = await openDeletionScreen();
  api.isReachable = false;

  await confirmDeletion();

  expect(
    await screen.findByText(/^Couldn't delete your data/),
  ).toBeOnTheScreen();
  expect(api.listRecords(userId, 'project')).toHaveLength(2);
});

test('a deletion that cannot clear the device says so', async () => {
  const { services } = await openDeletionScreen();
  jest
    .spyOn(services.fileStore, 'deletePath')
    .mockRejectedValue(new Error('I/O error'));

  await confirmDeletion();

  expect(
    await screen.findByText(/^Your account is deleted, but some data/),
  ).toBeOnTheScreen();
});

test('offline, the screen asks for a connection', async () => {
  const { setOnline } = await openDeletionScreen();

  act(() => setOnline(false));

  expect(
    await screen.findByText(/Connect to delete your data/),
  ).toBeOnTheScreen();
});
