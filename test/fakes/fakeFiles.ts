import type { FileStore } from '../../src/shared/application/ports/FileStore';
import type { FileTransfer } from '../../src/shared/application/ports/FileTransfer';
import type { Services } from '../../src/shared/application/ports/Services';

/** `files` maps a path to its content. An imported file's content is its source URI. */
export function createFakeFileStore(files = new Map<string, string>()) {
  const listPaths = (directory: string) =>
    [...files.keys()].filter(path => path.startsWith(`${directory}/`));

  const fileStore: FileStore = {
    findFileUri: async path => (files.has(path) ? `file:///${path}` : null),
    importFile: async (sourceUri, path) => void files.set(path, sourceUri),
    listFiles: async directory =>
      listPaths(directory).map(path => path.slice(directory.length + 1)),
    deletePath: async path =>
      [path, ...listPaths(path)].forEach(item => files.delete(item)),
  };
  return { ...fileStore, files };
}

/** Sends each transfer through `fetch`, so that it reaches the same API as other requests. */
export function createFakeFileTransfer(
  { files }: ReturnType<typeof createFakeFileStore>,
  fetch: Services['fetch'],
): FileTransfer {
  return {
    async downloadFile({ url, token, path }) {
      const headers = { Authorization: `Bearer ${token}` };
      const response = await fetch(new Request(url, { headers }));
      if (response.ok) {
        files.set(path, await response.text());
      }
      return { status: response.status };
    },
    async uploadFile({ url, token, path, fields, onProgress }) {
      const body = new FormData();
      body.append('file', files.get(path));
      Object.entries(fields).forEach(([name, value]) =>
        body.append(name, value),
      );
      onProgress(0.5);
      const headers = { Authorization: `Bearer ${token}` };
      const response = await fetch(
        new Request(url, { method: 'POST', headers, body }),
      );
      return { status: response.status, body: await response.text() };
    },
  };
}
