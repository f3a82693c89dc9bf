import { FileSystem } from 'react-native-file-access';

import {
  createParentDirectory,
  documentFileStore,
  resolveFileUri,
  resolvePath,
} from './documentFileStore';
import { sendMultipart } from './sendMultipart';
import type { FileTransfer } from '../application/ports/FileTransfer';

const DOWNLOAD_TIMEOUT_MS = 60_000;

export const nativeFileTransfer: FileTransfer = {
  async downloadFile({ url, token, path, timeoutMs = DOWNLOAD_TIMEOUT_MS }) {
    // The library also saves error bodies and interrupted responses.
    const partialPath = `${path}.partial`;
    await createParentDirectory(path);
    const download = FileSystem.fetchManaged(url, {
      path: resolvePath(partialPath),
      headers: { Authorization: `Bearer ${token}` },
    });
    const timer = setTimeout(() => void download.cancel(), timeoutMs);
    try {
      const { ok: isSuccessful, status } = await download.result;
      if (isSuccessful) {
        await FileSystem.mv(resolvePath(partialPath), resolvePath(path));
      }
      return { status };
    } finally {
      clearTimeout(timer);
      await documentFileStore.deletePath(partialPath);
    }
  },

  uploadFile(request) {
    const form = new FormData();
    // Android requires `type` and the server's parser requires `name`. The server trusts neither.
    form.append('file', {
      uri: resolveFileUri(request.path),
      name: 'photo.jpg',
      type: 'image/jpeg',
    });
    return sendMultipart(form, request);
  },
};
