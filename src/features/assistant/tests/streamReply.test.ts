import { createFakeEventStream } from '../../../../test/fakes/fakeEventStream';
import { INACTIVITY_TIMEOUT_MS, streamReply } from '../application/streamReply';

function startStream(controller = new AbortController()) {
  const eventStream = createFakeEventStream();
  const outcome = streamReply(
    { apiBaseUrl: 'https://api.test', eventStream },
    {
      projectId: 'p1',
      token: 'secret',
      question: { id: 'q1', text: 'Hello' },
      onDelta: () => {},
      signal: controller.signal,
    },
  );
  return { outcome, connections: eventStream.connections };
}

beforeEach(() => jest.useFakeTimers());

it("posts the question to the project's chat with the token", () => {
  const { connections } = startStream();

  expect(connections[0]!.request).toMatchObject({
    url: 'https://api.test/projects/p1/chat',
    headers: { Authorization: 'Bearer secret' },
    body: '{"id":"q1","text":"Hello"}',
  });
});

it.each([
  [401, 'unauthorized'],
  [429, 'limitReached'],
  [503, 'failed'],
  [0, 'failed'],
])('maps status %i to %s', async (status, type) => {
  const { outcome, connections } = startStream();

  connections[0]!.sendError(status);

  expect(await outcome).toEqual({ type });
});

it('fails and closes a stream that goes silent', async () => {
  const { outcome, connections } = startStream();

  jest.advanceTimersByTime(INACTIVITY_TIMEOUT_MS);

  expect(await outcome).toEqual({ type: 'failed' });
  expect(connections[0]!.isClosed).toBe(true);
});

it('restarts the inactivity timer on each delta', () => {
  const { connections } = startStream();

  jest.advanceTimersByTime(INACTIVITY_TIMEOUT_MS - 1);
  connections[0]!.sendEvent('delta', { text: 'a' });
  jest.advanceTimersByTime(INACTIVITY_TIMEOUT_MS - 1);

  expect(connections[0]!.isClosed).toBe(false);
});

it('posts nothing when already aborted', async () => {
  const controller = new AbortController();
  controller.abort();

  const { outcome, connections } = startStream(controller);

  expect(await outcome).toEqual({ type: 'stopped' });
  expect(connections).toEqual([]);
});
