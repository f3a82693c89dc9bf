import { act, screen, waitFor } from '@testing-library/react-native';

import { HttpError } from '../../../../test/inMemoryApi/http';
import { pressButton, renderApp } from '../../../../test/renderApp';

const EXPORT_ROW = /^Export my data/;

async function openAccount() {
  const app = await renderApp();
  await pressButton('Account');
  return app;
}

it('shares the account archive', async () => {
  const { api, services } = await openAccount();
  api.addRoute('GET', '/me/export', () => new Response('archive'));

  await pressButton(EXPORT_ROW);

  await waitFor(() =>
    expect(services.shareSheet.sharedFiles).toEqual([
      {
        name: 'RenoKira data.zip',
        mimeType: 'application/zip',
        content: 'archive',
      },
    ]),
  );
});

it('reports a failed export', async () => {
  const { api } = await openAccount();
  api.addRoute('GET', '/me/export', () => {
    throw new HttpError(503, 'unavailable');
  });

  await pressButton(EXPORT_ROW);

  expect(
    await screen.findByText("Couldn't export your data. Try again."),
  ).toBeOnTheScreen();
});

it('asks for a connection while offline', async () => {
  const { setOnline } = await openAccount();
  await act(async () => setOnline(false));

  await pressButton(EXPORT_ROW);

  expect(
    await screen.findByText('Connect to the internet to export your data'),
  ).toBeOnTheScreen();
});
