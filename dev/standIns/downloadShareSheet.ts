import { browserFileStore } from './browserFiles';
import type { ShareSheet } from '../../src/shared/application/ports/ShareSheet';

/** Saves the file as a browser download. */
export const downloadShareSheet: ShareSheet = {
  async shareFile({ path }) {
    const uri = await browserFileStore.findFileUri(path);
    if (!uri) {
      throw new Error(`${path} is not in the file store.`);
    }
    const link = document.createElement('a');
    link.href = uri;
    link.download = path.slice(path.lastIndexOf('/') + 1);
    link.click();
    await browserFileStore.deletePath(path);
  },
  deleteSharedFiles: () => Promise.resolve(),
};
