import { createApiClient } from '../api/createApiClient';

const apiBaseUrl = 'http://api.test';
const credentials = { token: 'token', onUnauthorized: () => {} };

function waitForAbort(request: Request): Promise<Response> {
  return new Promise((_resolve, reject) =>
    request.signal.addEventListener('abort', () =>
      reject(new Error(`Aborted ${request.url}`)),
    ),
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers().restoreAllMocks());

describe('createApiClient', () => {
  test.each([
    ['a sign-in request', undefined, 10_000],
    ['a data request', credentials, 60_000],
  ])(
    'aborts %s at its timeout',
    async (_name, clientCredentials, timeoutMs) => {
      const client = createApiClient(
        { apiBaseUrl, fetch: waitForAbort },
        clientCredentials,
      );
      const onError = jest.fn();
      client.GET('/health').catch(onError);

      await jest.advanceTimersByTimeAsync(timeoutMs - 1);
      expect(onError).not.toHaveBeenCalled();
      await jest.advanceTimersByTimeAsync(1);

      expect(onError).toHaveBeenCalledTimes(1);
    },
  );

  test('sends the bearer token and the body', async () => {
    const fetch = jest.fn(async (_request: Request) => new Response('{}'));

    await createApiClient({ apiBaseUrl, fetch }, credentials).POST('/sync', {
      body: { cursor: 7 },
    });

    const [request] = fetch.mock.calls[0]!;
    expect(request.headers.get('Authorization')).toBe('Bearer token');
    expect(await request.json()).toEqual({ cursor: 7 });
  });

  test("keeps the body and the token with React Native's Request, which has no body stream", async () => {
    const { Headers, Request } = jest.requireActual('whatwg-fetch');
    jest
      .spyOn(globalThis, 'Headers')
      .mockImplementation(init => new Headers(init));
    jest
      .spyOn(globalThis, 'Request')
      .mockImplementation((input, init) => new Request(input, init));
    const fetch = jest.fn(async (_request: Request) => new Response('{}'));

    await createApiClient({ apiBaseUrl, fetch }, credentials).POST('/sync', {
      body: { cursor: 7 },
    });

    const [request] = fetch.mock.calls[0]!;
    expect(request).toBeInstanceOf(Request);
    expect(request.headers.get('Authorization')).toBe('Bearer token');
    expect(await request.json()).toEqual({ cursor: 7 });
  });
});
