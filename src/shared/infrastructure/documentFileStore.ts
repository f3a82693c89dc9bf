import { Dirs, FileSystem, Util } from 'react-native-file-access';

import type { FileStore } from '../application/ports/FileStore';

export function resolvePath(path: string): string {
  return `${Dirs.DocumentDir}/${path}`;
}

export function resolveFileUri(path: string): string {
  const segments = resolvePath(path).split('/').map(encodeURIComponent);
  return `file://${segments.join('/')}`;
}

export async function createParentDirectory(path: string): Promise<void> {
  const directory = Util.dirname(resolvePath(path));
  try {
    await FileSystem.mkdir(directory);
  } catch (error) {
    // Android rejects when the directory exists, and a prior check would race other calls.
    if (!(await FileSystem.isDir(directory))) {
      throw error;
    }
  }
}

export const documentFileStore: FileStore = {
  async findFileUri(path) {
    const isPresent = await FileSystem.exists(resolvePath(path));
    return isPresent ? resolveFileUri(path) : null;
  },
  async importFile(sourceUri, path) {
    await createParentDirectory(path);
    const sourcePath = decodeURIComponent(sourceUri.replace(/^file:\/\//, ''));
    await FileSystem.mv(sourcePath, resolvePath(path));
  },
  async listFiles(directory) {
    const isPresent = await FileSystem.exists(resolvePath(directory));
    return isPresent ? FileSystem.ls(resolvePath(directory)) : [];
  },
  async deletePath(path) {
    if (await FileSystem.exists(resolvePath(path))) {
      await FileSystem.unlink(resolvePath(path));
    }
  },
};
