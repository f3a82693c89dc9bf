import type { createFakeFileStore } from './fakeFiles';
import type { ShareSheet } from '../../src/shared/application/ports/ShareSheet';

interface ReceivedFile {
  name: string;
  mimeType: string;
  content: string | undefined;
}

/** `sharedFiles` lists what another app would have received. */
export function createFakeShareSheet({
  files,
}: ReturnType<typeof createFakeFileStore>) {
  const sharedFiles: ReceivedFile[] = [];
  const shareSheet: ShareSheet = {
    async shareFile({ path, mimeType }) {
      const name = path.slice(path.lastIndexOf('/') + 1);
      sharedFiles.push({ name, mimeType, content: files.get(path) });
      files.delete(path);
    },
    deleteSharedFiles: async () => void sharedFiles.splice(0),
  };
  return { ...shareSheet, sharedFiles };
}
