import { screen } from '@testing-library/react-native';

import type { InMemoryApi } from '../../../../test/inMemoryApi/InMemoryApi';
import {
  fillField,
  pressButton,
  renderApp,
  USER_EMAIL,
  type RenderOptions,
} from '../../../../test/renderApp';

export async function requestCode(
  email = USER_EMAIL,
  prepare?: RenderOptions['prepare'],
) {
  const app = await renderApp({ isSignedIn: false, prepare });
  await fillField('E-mail', email);
  await pressButton('E-mail me a code');
  return app;
}

export async function openCodeScreen() {
  const app = await requestCode();
  await screen.findByText('Check your e-mail');
  return app;
}

export function countCodeRequests(api: InMemoryApi) {
  return api.requestLog.filter(line => line === 'POST /auth/code').length;
}
