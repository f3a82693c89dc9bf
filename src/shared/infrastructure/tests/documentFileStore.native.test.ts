import { documentFileStore } from '../documentFileStore';
import { FileSystem } from './mockFileAccess';

jest.mock('react-native-file-access', () =>
  jest.requireActual('./mockFileAccess'),
);

beforeEach(() => Object.values(FileSystem).forEach(mock => mock.mockReset()));

it('returns an encoded file URI for an existing file', async () => {
  FileSystem.exists.mockResolvedValue(true);

  expect(await documentFileStore.findFileUri('photos/#1.jpg')).toBe(
    'file:///data/My%20App/photos/%231.jpg',
  );
});

it('returns null for a missing file', async () => {
  FileSystem.exists.mockResolvedValue(false);

  expect(await documentFileStore.findFileUri('photos/a.jpg')).toBeNull();
});

it('imports a file by moving its plain path into a new directory', async () => {
  await documentFileStore.importFile('file:///tmp/a%20b.jpg', 'photos/a.jpg');

  expect(FileSystem.mkdir).toHaveBeenCalledWith('/data/My App/photos');
  expect(FileSystem.mv).toHaveBeenCalledWith(
    '/tmp/a b.jpg',
    '/data/My App/photos/a.jpg',
  );
});

it('imports a file when mkdir rejects because the directory exists', async () => {
  FileSystem.mkdir.mockRejectedValue(new Error('EEXIST'));
  FileSystem.isDir.mockResolvedValue(true);

  await documentFileStore.importFile('file:///tmp/a.jpg', 'photos/a.jpg');

  expect(FileSystem.mv).toHaveBeenCalledTimes(1);
});

it('rejects an import when the directory cannot be created', async () => {
  FileSystem.mkdir.mockRejectedValue(new Error('EPERM'));
  FileSystem.isDir.mockResolvedValue(false);

  await expect(
    documentFileStore.importFile('file:///tmp/a.jpg', 'photos/a.jpg'),
  ).rejects.toThrow('EPERM');
});

it.each([
  [true, ['a.jpg']],
  [false, []],
])(
  'lists a directory whose existence is %s as %j',
  async (isPresent, names) => {
    FileSystem.exists.mockResolvedValue(isPresent);
    FileSystem.ls.mockResolvedValue(['a.jpg']);

    expect(await documentFileStore.listFiles('photos')).toEqual(names);
  },
);

it.each([
  [true, [['/data/My App/photos']]],
  [false, []],
])('unlinks a path only if it exists (%s)', async (isPresent, calls) => {
  FileSystem.exists.mockResolvedValue(isPresent);

  await documentFileStore.deletePath('photos');

  expect(FileSystem.unlink.mock.calls).toEqual(calls);
});
