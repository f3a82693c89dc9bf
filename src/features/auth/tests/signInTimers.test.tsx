import { act, screen } from '@testing-library/react-native';

import { countCodeRequests, openCodeScreen, requestCode } from './signInSteps';
import { pressButton, USER_EMAIL } from '../../../../test/renderApp';

jest.useFakeTimers();

/** The clock moves on while timers do not, as when the user is in the mail app. */
async function returnToCodeScreenAfter(seconds: number) {
  const { api, services } = await openCodeScreen();
  services.clock.setTime(services.clock.getTime() + seconds * 1000);
  await act(() => jest.advanceTimersByTimeAsync(1000));
  return api;
}

test('sign-in is unavailable after 10 seconds without a response', async () => {
  await requestCode(USER_EMAIL, ({ api }) =>
    api.addRoute(
      'POST',
      '/auth/code',
      ({ request }) =>
        new Promise((_resolve, reject) =>
          request.signal.addEventListener('abort', reject),
        ),
    ),
  );

  await act(() => jest.advanceTimersByTimeAsync(10_001));

  expect(screen.getByText("Can't sign in right now")).toBeOnTheScreen();
});

test('the resend timer counts time spent in the background', async () => {
  await returnToCodeScreenAfter(18);

  expect(screen.getByText('Send a new code in 12 s')).toBeOnTheScreen();
});

test('a resend requests a code and restarts the timer', async () => {
  const api = await returnToCodeScreenAfter(30);

  await pressButton('Send a new code');

  expect(await screen.findByText('Send a new code in 30 s')).toBeOnTheScreen();
  expect(countCodeRequests(api)).toBe(2);
});
