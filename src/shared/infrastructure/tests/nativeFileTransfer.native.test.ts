import { nativeFileTransfer } from '../nativeFileTransfer';
import { FileSystem } from './mockFileAccess';

jest.mock('react-native-file-access', () =>
  jest.requireActual('./mockFileAccess'),
);

const REQUEST = { url: 'https://api.test/a', token: 'secret', path: 'p/a.jpg' };
const PARTIAL_PATH = '/data/My App/p/a.jpg.partial';

describe('downloadFile', () => {
  beforeEach(() => {
    jest.useFakeTimers();
    Object.values(FileSystem).forEach(mock => mock.mockReset());
    FileSystem.exists.mockResolvedValue(true);
  });

  function respondWith(status: number) {
    const result = Promise.resolve({ ok: status === 200, status });
    FileSystem.fetchManaged.mockReturnValue({ result });
  }

  it('sends the bearer token', async () => {
    respondWith(200);

    await nativeFileTransfer.downloadFile(REQUEST);

    expect(FileSystem.fetchManaged).toHaveBeenCalledWith('https://api.test/a', {
      path: PARTIAL_PATH,
      headers: { Authorization: 'Bearer secret' },
    });
  });

  it('moves a complete response to the path', async () => {
    respondWith(200);

    await nativeFileTransfer.downloadFile(REQUEST);

    expect(FileSystem.mv).toHaveBeenCalledWith(
      PARTIAL_PATH,
      '/data/My App/p/a.jpg',
    );
  });

  it('discards the body of an error response', async () => {
    respondWith(404);

    expect(await nativeFileTransfer.downloadFile(REQUEST)).toEqual({
      status: 404,
    });
    expect(FileSystem.mv).not.toHaveBeenCalled();
    expect(FileSystem.unlink).toHaveBeenCalledWith(PARTIAL_PATH);
  });

  it('cancels a download after 60 seconds', async () => {
    let cancel = () => {};
    const result = new Promise((_resolve, reject) => {
      cancel = () => reject(new Error('cancelled'));
    });
    FileSystem.fetchManaged.mockReturnValue({ result, cancel });

    await Promise.all([
      expect(nativeFileTransfer.downloadFile(REQUEST)).rejects.toThrow(
        'cancelled',
      ),
      jest.advanceTimersByTimeAsync(60_000),
    ]);
  });
});

describe('uploadFile', () => {
  function startUpload(controller = new AbortController()) {
    const xhr = {
      status: 201,
      responseText: '{}',
      upload: { onprogress(_event: { loaded: number; total: number }) {} },
      onload() {},
      onerror() {},
      ontimeout() {},
      onabort() {},
      abort: () => xhr.onabort(),
      open: jest.fn(),
      send: jest.fn(),
      setRequestHeader: jest.fn(),
    };
    Object.assign(globalThis, {
      XMLHttpRequest: jest.fn(() => xhr),
      FormData: jest.requireActual('react-native/Libraries/Network/FormData')
        .default,
    });
    const onProgress = jest.fn();
    const response = nativeFileTransfer.uploadFile({
      ...REQUEST,
      fields: { caption: 'Kitchen' },
      onProgress,
      signal: controller.signal,
    });
    return { xhr, controller, onProgress, response };
  }

  it('sends the file as a part with a URI, a name and a type', () => {
    const { xhr } = startUpload();

    expect(xhr.send.mock.calls[0][0].getParts()).toMatchObject([
      {
        fieldName: 'file',
        uri: 'file:///data/My%20App/p/a.jpg',
        name: 'photo.jpg',
        type: 'image/jpeg',
      },
      { fieldName: 'caption', string: 'Kitchen' },
    ]);
  });

  it('sets the bearer token and leaves Content-Type to the platform', () => {
    const { xhr } = startUpload();

    expect(xhr.setRequestHeader.mock.calls).toEqual([
      ['Authorization', 'Bearer secret'],
    ]);
  });

  it('reports progress as a fraction', () => {
    const { xhr, onProgress } = startUpload();

    xhr.upload.onprogress({ loaded: 50, total: 200 });

    expect(onProgress).toHaveBeenCalledWith(0.25);
  });

  it('resolves with the status and the body', async () => {
    const { xhr, response } = startUpload();

    xhr.onload();

    expect(await response).toEqual({ status: 201, body: '{}' });
  });

  it.each([
    ['onerror', 'failed'],
    ['ontimeout', 'timed out'],
  ] as const)('rejects after %s', async (handler, message) => {
    const { xhr, response } = startUpload();

    xhr[handler]();

    await expect(response).rejects.toThrow(message);
  });

  it('rejects when the signal aborts', async () => {
    const { controller, response } = startUpload();

    controller.abort();

    await expect(response).rejects.toThrow('aborted');
  });

  it('sends nothing when the signal is already aborted', async () => {
    const controller = new AbortController();
    controller.abort();

    const { xhr, response } = startUpload(controller);

    await expect(response).rejects.toThrow('aborted');
    expect(xhr.send).not.toHaveBeenCalled();
  });
});
