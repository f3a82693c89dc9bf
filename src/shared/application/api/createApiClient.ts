import createClient, { type Client } from 'openapi-fetch';

import { ApiError } from './ApiError';
import type { paths } from '../../api/schema.generated';
import type { Services } from '../ports/Services';

export type ApiClient = Client<paths>;

export interface Credentials {
  token: string;
  /** Called when the server no longer accepts `token`, with the error's code if it has one. */
  onUnauthorized: (code?: string) => void;
}

const SIGN_IN_TIMEOUT_MS = 10_000;
/** Long enough for a 1 MB sync batch on a weak mobile connection. */
const DATA_TIMEOUT_MS = 60_000;

/** Android sets no timeout of its own, so one stalled request would block the sync queue. */
function fetchWithTimeout(
  fetch: Services['fetch'],
  request: Request,
  timeoutMs: number,
): Promise<Response> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  return fetch(new Request(request, { signal: controller.signal })).finally(
    () => clearTimeout(timer),
  );
}

/** Without `credentials`, the client serves the sign-in routes and has their shorter timeout. */
export function createApiClient(
  { apiBaseUrl, fetch }: Pick<Services, 'apiBaseUrl' | 'fetch'>,
  credentials?: Credentials,
): ApiClient {
  const timeoutMs = credentials ? DATA_TIMEOUT_MS : SIGN_IN_TIMEOUT_MS;
  const client = createClient<paths>({
    baseUrl: apiBaseUrl,
    fetch: request => fetchWithTimeout(fetch, request, timeoutMs),
    headers: credentials && { Authorization: `Bearer ${credentials.token}` },
  });
  client.use({
    async onResponse({ response }) {
      if (credentials && response.status === 401) {
        // A proxy's 401 has no JSON body.
        const body: unknown = await response
          .clone()
          .json()
          .catch(() => null);
        credentials.onUnauthorized(new ApiError(401, body).body?.code);
      }
    },
  });
  return client;
}
