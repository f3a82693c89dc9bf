import { screen, waitFor } from '@testing-library/react-native';

import { HttpError, readJson } from '../../../../test/inMemoryApi/http';
import type { InMemoryApi } from '../../../../test/inMemoryApi/InMemoryApi';
import { pressButton, renderApp, USER_EMAIL } from '../../../../test/renderApp';
import { PasskeyError } from '../../../shared/application/ports/Passkeys';
import type { PasskeySummary } from '../hooks/usePasskeys';

const ADD_PASSKEY = /Add a passkey/;
const PIXEL_PASSKEY: PasskeySummary = {
  id: 'pixel',
  name: 'Pixel 9',
  createdAt: '2027-02-10T12:00:00Z',
  lastUsedAt: null,
};

interface PasskeyOptions {
  isSignedIn?: boolean;
  isEnabled?: boolean;
  passkeys?: PasskeySummary[];
}

function addPasskeyRoutes(
  api: InMemoryApi,
  { isEnabled = true, passkeys = [] }: PasskeyOptions,
) {
  let storedPasskeys = passkeys;
  const createChallenge = () => ({ challengeId: 'challenge', options: {} });
  api.addRoute('GET', '/auth/passkeys/availability', () => ({ isEnabled }));
  api.addRoute('GET', '/auth/passkeys', () => storedPasskeys);
  api.addRoute('POST', '/auth/passkeys/:ceremony/options', createChallenge);
  api.addRoute('POST', '/auth/passkeys/login', () =>
    api.createSession(USER_EMAIL),
  );
  api.addRoute('POST', '/auth/passkeys/register', async ({ request }) => {
    const { name } = await readJson<{ name: string }>(request);
    storedPasskeys = [...storedPasskeys, { ...PIXEL_PASSKEY, id: name, name }];
  });
  api.addRoute('DELETE', '/auth/passkeys/:id', ({ params }) => {
    storedPasskeys = storedPasskeys.filter(({ id }) => id !== params.id);
  });
}

function renderWithPasskeys(options: PasskeyOptions = {}) {
  return renderApp({
    isSignedIn: options.isSignedIn,
    prepare({ api, services }) {
      services.passkeys.isSupported.mockReturnValue(true);
      addPasskeyRoutes(api, options);
    },
  });
}

describe('signing in', () => {
  test('a passkey opens Projects', async () => {
    await renderWithPasskeys({ isSignedIn: false });

    await pressButton('Use a passkey');

    expect(
      await screen.findByRole('heading', { name: 'Projects' }),
    ).toBeOnTheScreen();
  });

  test('the button is hidden when the server has no passkey settings', async () => {
    const { api } = await renderWithPasskeys({
      isSignedIn: false,
      isEnabled: false,
    });

    await waitFor(() =>
      expect(api.requestLog).toContain('GET /auth/passkeys/availability'),
    );
    await pressButton('Privacy notice');

    expect(
      screen.queryByText('Use a passkey', { includeHiddenElements: true }),
    ).not.toBeOnTheScreen();
  });

  test('cancelling the prompt is silent', async () => {
    const { services } = await renderWithPasskeys({ isSignedIn: false });
    services.passkeys.getAssertion.mockRejectedValue(
      new PasskeyError('cancelled'),
    );

    await pressButton('Use a passkey');
    await waitFor(() =>
      expect(services.passkeys.getAssertion).toHaveBeenCalled(),
    );
    await screen.findByRole('button', {
      name: 'E-mail me a code',
      disabled: false,
    });

    expect(
      screen.queryByText(/Can't sign in|didn't work|No passkey/),
    ).not.toBeOnTheScreen();
  });

  test('a phone without a passkey is pointed to the code', async () => {
    const { services } = await renderWithPasskeys({ isSignedIn: false });
    services.passkeys.getAssertion.mockRejectedValue(
      new PasskeyError('noCredentials'),
    );

    await pressButton('Use a passkey');

    expect(
      await screen.findByText('No passkey on this phone'),
    ).toBeOnTheScreen();
  });

  test('a passkey that the server refuses is reported', async () => {
    const { api } = await renderWithPasskeys({ isSignedIn: false });
    api.addRoute('POST', '/auth/passkeys/login', () => {
      throw new HttpError(401, 'invalid_passkey');
    });

    await pressButton('Use a passkey');

    expect(
      await screen.findByText("That passkey didn't work"),
    ).toBeOnTheScreen();
  });
});

describe('the offer on Projects', () => {
  test('disappears once a passkey is added', async () => {
    await renderWithPasskeys();

    await pressButton(ADD_PASSKEY);

    await screen.findByText('Passkey added');
    await waitFor(() =>
      expect(screen.queryByText(ADD_PASSKEY)).not.toBeOnTheScreen(),
    );
  });

  test('stays dismissed after a restart', async () => {
    const { restartApp } = await renderWithPasskeys();
    await pressButton('Not now');
    await waitFor(() =>
      expect(screen.queryByText(ADD_PASSKEY)).not.toBeOnTheScreen(),
    );

    restartApp();
    await pressButton('Account');

    // Account's own row shows that the passkey list, which the offer also needs, has loaded.
    await screen.findByRole('button', { name: ADD_PASSKEY });
    expect(
      screen.queryByLabelText('Not now', { includeHiddenElements: true }),
    ).not.toBeOnTheScreen();
  });
});

describe('the list in Account', () => {
  async function openAccount() {
    const app = await renderWithPasskeys({ passkeys: [PIXEL_PASSKEY] });
    await pressButton('Account');
    return app;
  }

  test('names a new passkey after the device', async () => {
    await openAccount();

    await pressButton(ADD_PASSKEY);

    expect(await screen.findByText('iPhone')).toBeOnTheScreen();
  });

  test('says when the phone already has a passkey', async () => {
    const { services } = await openAccount();
    services.passkeys.createCredential.mockRejectedValue(
      new PasskeyError('alreadyRegistered'),
    );

    await pressButton(ADD_PASSKEY);

    expect(
      await screen.findByText(/^This phone already has a passkey/),
    ).toBeOnTheScreen();
  });

  test('removes a passkey after a confirmation', async () => {
    await openAccount();
    await pressButton('Remove the passkey from Pixel 9');

    await pressButton('Remove');

    await waitFor(() =>
      expect(screen.queryByText('Pixel 9')).not.toBeOnTheScreen(),
    );
  });
});
