import type { FileStore } from '../../src/shared/application/ports/FileStore';
import type { FileTransfer } from '../../src/shared/application/ports/FileTransfer';
import { sendMultipart } from '../../src/shared/infrastructure/sendMultipart';

// Files are entries of a Cache, which survives a reload.
const openCache = () => caches.open('renokira-files');
const objectUrls = new Map<string, string>();

async function readBlob(path: string): Promise<Blob | undefined> {
  const response = await (await openCache()).match(`/${path}`);
  return response?.blob();
}

async function writeBlob(path: string, blob: Blob): Promise<void> {
  await (await openCache()).put(`/${path}`, new Response(blob));
  objectUrls.delete(path);
}

async function listPaths(): Promise<string[]> {
  const requests = await (await openCache()).keys();
  return requests.map(({ url }) => decodeURI(new URL(url).pathname).slice(1));
}

export const browserFileStore: FileStore = {
  async findFileUri(path) {
    const blob = await readBlob(path);
    if (!blob) {
      return null;
    }
    const objectUrl = objectUrls.get(path) ?? URL.createObjectURL(blob);
    objectUrls.set(path, objectUrl);
    return objectUrl;
  },
  async importFile(sourceUri, path) {
    await writeBlob(path, await (await fetch(sourceUri)).blob());
  },
  async listFiles(directory) {
    return (await listPaths())
      .filter(path => path.startsWith(`${directory}/`))
      .map(path => path.slice(directory.length + 1));
  },
  async deletePath(deletedPath) {
    const cache = await openCache();
    for (const path of await listPaths()) {
      if (path === deletedPath || path.startsWith(`${deletedPath}/`)) {
        await cache.delete(`/${path}`);
      }
    }
  },
};

export const browserFileTransfer: FileTransfer = {
  async downloadFile({ url, token, path }) {
    const response = await fetch(url, {
      headers: { Authorization: `Bearer ${token}` },
    });
    if (response.ok) {
      await writeBlob(path, await response.blob());
    }
    return { status: response.status };
  },
  async uploadFile(request) {
    const blob = await readBlob(request.path);
    if (!blob) {
      throw new Error(`${request.path} is not in the file store.`);
    }
    const form = new FormData();
    form.append('file', blob, 'photo.jpg');
    return sendMultipart(form, request);
  },
};
