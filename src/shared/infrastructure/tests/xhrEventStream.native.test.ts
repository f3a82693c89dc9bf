import { xhrEventStream } from '../xhrEventStream';

const REQUEST = {
  url: 'https://api.test/chat',
  headers: { Authorization: 'Bearer secret' },
  body: '{"text":"Hello"}',
  eventNames: ['delta', 'done'],
};
const LIBRARY_POLLING_INTERVAL_MS = 5_000;

let requests: FakeRequest[] = [];

/** The part of XMLHttpRequest that react-native-sse uses. */
class FakeRequest {
  static readonly LOADING = 3;
  static readonly DONE = 4;
  readyState = 0;
  status = 0;
  responseText = '';
  onreadystatechange = () => {};
  onerror = () => {};
  open = jest.fn();
  setRequestHeader = jest.fn();
  abort = jest.fn();
  send = jest.fn(() => requests.push(this));

  receive(status: number, text: string, readyState = FakeRequest.LOADING) {
    Object.assign(this, { status, readyState });
    this.responseText += text;
    this.onreadystatechange();
  }
}

function openStream() {
  const listener = { onEvent: jest.fn(), onError: jest.fn() };
  const close = xhrEventStream.open(REQUEST, listener);
  jest.advanceTimersByTime(0);
  return { listener, close, request: requests[0]! };
}

beforeEach(() => {
  jest.useFakeTimers();
  requests = [];
  Object.assign(globalThis, { XMLHttpRequest: FakeRequest });
});

it('posts the body with the headers', () => {
  const { request } = openStream();

  expect(request.open).toHaveBeenCalledWith('POST', REQUEST.url, true);
  expect(request.setRequestHeader).toHaveBeenCalledWith(
    'Authorization',
    'Bearer secret',
  );
  expect(request.send).toHaveBeenCalledWith('{"text":"Hello"}');
});

it('reports an event that arrives in two parts, and skips a ping', () => {
  const { listener, request } = openStream();

  request.receive(200, ': ping\r\n\r\nevent: delta\r\ndata: {"text":');
  request.receive(200, '" a "}\r\n\r\n');

  expect(listener.onEvent.mock.calls).toEqual([['delta', '{"text":" a "}']]);
});

it.each([200, 429])('posts exactly once after status %i', status => {
  const { request } = openStream();

  request.receive(status, '', FakeRequest.DONE);
  jest.advanceTimersByTime(LIBRARY_POLLING_INTERVAL_MS * 10);

  expect(requests).toHaveLength(1);
});

it('reports an error status once', () => {
  const { listener, request } = openStream();

  request.receive(429, '{"code":');
  request.receive(429, '"daily_limit_reached"}', FakeRequest.DONE);

  expect(listener.onError.mock.calls).toEqual([[429]]);
});

it('reports a lost connection as status 0', () => {
  const { listener, request } = openStream();

  request.onerror();

  expect(listener.onError).toHaveBeenCalledWith(0);
});

it('aborts the request when closed', () => {
  const { close, request } = openStream();

  close();

  expect(request.abort).toHaveBeenCalled();
});
