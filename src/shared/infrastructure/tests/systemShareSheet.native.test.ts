import { FileSystem } from 'react-native-file-access';
import Share from 'react-native-share';

import { systemShareSheet } from '../systemShareSheet';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-file-access', () => ({
  ...jest.requireActual<object>('./mockFileAccess'),
  Dirs: { DocumentDir: '/documents', CacheDir: '/cache' },
  Util: { basename: (path: string) => path.split('/').at(-1) },
}));

const FILE = { path: 'exports/新家 - Schedule.ics', mimeType: 'text/calendar' };

beforeEach(() => jest.resetAllMocks());

it('moves the file to the cache directory, which Android can share', async () => {
  await systemShareSheet.shareFile(FILE);

  expect(FileSystem.mv).toHaveBeenCalledWith(
    '/documents/exports/新家 - Schedule.ics',
    '/cache/shared/新家 - Schedule.ics',
  );
});

it('opens the sheet with an encoded URL and accepts a cancellation', async () => {
  await systemShareSheet.shareFile(FILE);

  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/shared/%E6%96%B0%E5%AE%B6%20-%20Schedule.ics',
    type: 'text/calendar',
    failOnCancel: false,
  });
});

it('deletes the previously shared file', async () => {
  jest.mocked(FileSystem.exists).mockResolvedValue(true);

  await systemShareSheet.shareFile(FILE);

  expect(FileSystem.unlink).toHaveBeenCalledWith('/cache/shared');
});
