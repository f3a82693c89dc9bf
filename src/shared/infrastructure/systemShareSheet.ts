import { Dirs, FileSystem, Util } from 'react-native-file-access';
import Share from 'react-native-share';

import { resolvePath } from './documentFileStore';
import type { ShareSheet } from '../application/ports/ShareSheet';

// On Android, react-native-share's FileProvider serves the cache directory but not documents.
const SHARED_DIRECTORY = `${Dirs.CacheDir}/shared`;

async function deleteSharedFiles(): Promise<void> {
  if (await FileSystem.exists(SHARED_DIRECTORY)) {
    await FileSystem.unlink(SHARED_DIRECTORY);
  }
}

export const systemShareSheet: ShareSheet = {
  async shareFile({ path, mimeType }) {
    const sharedPath = `${SHARED_DIRECTORY}/${Util.basename(path)}`;
    await deleteSharedFiles();
    await FileSystem.mkdir(SHARED_DIRECTORY);
    await FileSystem.mv(resolvePath(path), sharedPath);
    await Share.open({
      url: `file://${encodeURI(sharedPath)}`,
      type: mimeType,
      failOnCancel: false,
    });
  },
  deleteSharedFiles,
};
