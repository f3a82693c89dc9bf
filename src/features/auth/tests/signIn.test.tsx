import { act, screen } from '@testing-library/react-native';

import { countCodeRequests, openCodeScreen, requestCode } from './signInSteps';
import { SIGN_IN_CODE } from '../../../../test/inMemoryApi/accountRoutes';
import { HttpError } from '../../../../test/inMemoryApi/http';
import type { InMemoryApi } from '../../../../test/inMemoryApi/InMemoryApi';
import {
  fillField,
  pressButton,
  renderApp,
  USER_EMAIL,
} from '../../../../test/renderApp';

const UNAVAILABLE = "Can't sign in right now";

function refuseCodeRequests(api: InMemoryApi, status: number, code: string) {
  api.addRoute('POST', '/auth/code', () => {
    throw new HttpError(status, code);
  });
}

describe('the e-mail form', () => {
  test('trims the address and lowers its case', async () => {
    await requestCode('  Mei@Example.com ');

    expect(await screen.findByText('mei@example.com')).toBeOnTheScreen();
  });

  test.each([
    ['', 'Enter your e-mail address'],
    ['mei@example', 'Enter an e-mail address like you@example.com'],
  ])('refuses "%s" without a request', async (email, message) => {
    const { api } = await requestCode(email);

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(countCodeRequests(api)).toBe(0);
  });

  test('shows an address that the server refuses as a field error', async () => {
    await requestCode('mei@example.invalid', ({ api }) =>
      refuseCodeRequests(api, 422, 'invalid_field'),
    );

    expect(
      await screen.findByText(/^Enter an e-mail address like/),
    ).toBeOnTheScreen();
  });

  test('says that sign-in is unavailable when the mail server is down', async () => {
    await requestCode(USER_EMAIL, ({ api }) =>
      refuseCodeRequests(api, 503, 'unavailable'),
    );

    expect(await screen.findByText(UNAVAILABLE)).toBeOnTheScreen();
  });

  test('continues to the code on Retry once the connection returns', async () => {
    const { api } = await requestCode(USER_EMAIL, context => {
      context.api.isReachable = false;
    });
    await screen.findByText(UNAVAILABLE);
    api.isReachable = true;

    await pressButton('Retry');

    expect(await screen.findByText('Check your e-mail')).toBeOnTheScreen();
  });

  test('lets a rate-limited user enter a code that they already have', async () => {
    await requestCode(USER_EMAIL, ({ api }) =>
      refuseCodeRequests(api, 429, 'rate_limited'),
    );

    await pressButton('I already have a code');

    expect(await screen.findByLabelText('6-digit code')).toBeOnTheScreen();
  });

  test('opens the privacy notice', async () => {
    await renderApp({ isSignedIn: false });

    await pressButton('Privacy notice');

    expect(await screen.findByText('What we keep')).toBeOnTheScreen();
  });

  test('is filled in after the session has ended', async () => {
    const { api, restartApp } = await renderApp();
    await screen.findByRole('heading', { name: 'Projects' });
    api.usersByToken.clear();

    restartApp();

    expect(await screen.findByText('Please sign in again')).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(USER_EMAIL);
  });
});

describe('the code screen', () => {
  test('signs in as soon as a pasted code is complete', async () => {
    await openCodeScreen();

    await fillField('6-digit code', '123 456');

    expect(
      await screen.findByRole('heading', { name: 'Projects' }),
    ).toBeOnTheScreen();
  });

  test('does not redeem the code again when storing the session is retried', async () => {
    const { api, services } = await openCodeScreen();
    jest
      .spyOn(services.tokenStore, 'writeToken')
      .mockRejectedValueOnce(new Error('Keystore error'));
    await fillField('6-digit code', SIGN_IN_CODE);
    await screen.findByText(UNAVAILABLE);
    api.addRoute('POST', '/auth/verify', () => {
      throw new HttpError(401, 'invalid_code');
    });

    await pressButton('Retry');

    expect(
      await screen.findByRole('heading', { name: 'Projects' }),
    ).toBeOnTheScreen();
  });

  test('asks the system to autofill the code', async () => {
    await openCodeScreen();

    expect(screen.getByLabelText('6-digit code')).toHaveProp(
      'autoComplete',
      'one-time-code',
    );
  });

  test('clears a wrong code and says so', async () => {
    await openCodeScreen();

    await fillField('6-digit code', '000000');

    expect(
      await screen.findByText(/^That code is wrong or has expired/),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
  });

  test('asks for the missing digits', async () => {
    await openCodeScreen();
    await fillField('6-digit code', '123');

    await pressButton('Sign in');

    expect(await screen.findByText('Enter all 6 digits')).toBeOnTheScreen();
  });

  test('keeps the code for Retry when the connection fails', async () => {
    const { setOnline } = await openCodeScreen();
    act(() => setOnline(false));
    await fillField('6-digit code', SIGN_IN_CODE);
    await screen.findByText(UNAVAILABLE);
    act(() => setOnline(true));

    await pressButton('Retry');

    expect(
      await screen.findByRole('heading', { name: 'Projects' }),
    ).toBeOnTheScreen();
  });
});
