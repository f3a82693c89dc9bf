import { randomUUID } from 'node:crypto';

import { SIGN_IN_CODE } from './inMemoryApi/accountRoutes';
import { API_BASE_URL, InMemoryApi } from './inMemoryApi/InMemoryApi';
import type { Backend } from './TestDevice';
import { unwrapResponse } from '../src/shared/application/api/ApiError';
import { createApiClient } from '../src/shared/application/api/createApiClient';
import type { SignInResult } from '../src/shared/application/session/UserSession';

const systemClock = { getTime: () => Date.now() };

/** The server closes an idle connection after 5 s, which races with its reuse in a busy process. */
function fetchOnNewConnection(request: Request): Promise<Response> {
  request.headers.set('Connection', 'close');
  return fetch(request);
}

/** By default, the server that the `server` Jest project starts. */
export function createRealBackend(
  apiBaseUrl = process.env.TEST_API_URL ?? '',
): Backend {
  return { apiBaseUrl, clock: systemClock, fetch: fetchOnNewConnection };
}

export function createInMemoryBackend(
  api = new InMemoryApi(systemClock),
): Backend {
  return { apiBaseUrl: API_BASE_URL, clock: api.clock, fetch: api.fetch };
}

/** Signs in through the API, by default as a new user. */
export async function signIn(
  backend: Backend,
  email = `${randomUUID()}@example.com`,
): Promise<SignInResult> {
  const client = createApiClient(backend);
  unwrapResponse(await client.POST('/auth/code', { body: { email } }));
  const body = { email, code: SIGN_IN_CODE };
  return unwrapResponse(await client.POST('/auth/verify', { body }));
}
