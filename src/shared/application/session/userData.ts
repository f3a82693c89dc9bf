/** Operations on everything that the device holds for one user id. Its session must be closed. */
import type { SessionServices } from './UserSession';
import type { FileStore } from '../ports/FileStore';
import type { KeyValueStore } from '../ports/KeyValueStore';
import { LocalStore } from '../store/LocalStore';
import { splitKeys } from '../store/splitKeys';
import {
  getManifestKey,
  getPendingPhotoKeyPrefix,
  getPhotoDirectory,
  getUserDirectory,
  getUserKey,
} from '../store/storageKeys';
import { requeueRecord } from '../sync/mergeRecord';

const EMAIL_KEY_PATTERN = /^user:([^:]+):email$/;

/** Records whose data this is, for `listUserIds`. */
export function storeUserEmail(
  keyValueStore: KeyValueStore,
  { id, email }: { id: string; email: string },
): Promise<void> {
  return keyValueStore.setMany({ [getUserKey(id, 'email')]: email });
}

export async function listUserIds(
  keyValueStore: KeyValueStore,
  email: string,
): Promise<string[]> {
  const userIds: string[] = [];
  for (const key of await keyValueStore.getAllKeys()) {
    const userId = EMAIL_KEY_PATTERN.exec(key)?.[1];
    if (userId && (await keyValueStore.getItem(key)) === email) {
      userIds.push(userId);
    }
  }
  return userIds;
}

export async function deleteUserData(
  { fileStore, keyValueStore, shareSheet }: SessionServices,
  userId: string,
): Promise<void> {
  const keys = await listKeys(keyValueStore, getUserKey(userId, ''));
  // The manifest goes first, so an interrupted deletion leaves an empty store, not a partial one.
  await keyValueStore.removeMany([getManifestKey(userId)]);
  for (const batch of splitKeys(keys)) {
    await keyValueStore.removeMany(batch);
  }
  await fileStore.deletePath(getUserDirectory(userId));
  await shareSheet.deleteSharedFiles();
}

/**
 * Queues the records and photos of `sourceUserId` under `targetUserId`, with their timestamps.
 * Calling it again completes an interrupted transfer.
 */
export async function transferUserData(
  { fileStore, keyValueStore }: SessionServices,
  sourceUserId: string,
  targetUserId: string,
): Promise<void> {
  const source = await LocalStore.open(keyValueStore, sourceUserId);
  const target = await LocalStore.open(keyValueStore, targetUserId);
  for (const projectId of source.listProjectIds()) {
    await source.loadProjects([projectId]);
    const records = source.getProjectRecords(projectId).listStored();
    await target.transact([projectId], () => ({
      records: records.map(requeueRecord),
    }));
    await moveFiles(
      fileStore,
      getPhotoDirectory(sourceUserId, projectId),
      getPhotoDirectory(targetUserId, projectId),
    );
  }
  await copyValues(
    keyValueStore,
    getPendingPhotoKeyPrefix(sourceUserId),
    getPendingPhotoKeyPrefix(targetUserId),
  );
}

async function listKeys(
  keyValueStore: KeyValueStore,
  prefix: string,
): Promise<string[]> {
  const keys = await keyValueStore.getAllKeys();
  return keys.filter(key => key.startsWith(prefix));
}

async function copyValues(
  keyValueStore: KeyValueStore,
  sourcePrefix: string,
  targetPrefix: string,
): Promise<void> {
  for (const key of await listKeys(keyValueStore, sourcePrefix)) {
    const value = await keyValueStore.getItem(key);
    if (value !== null) {
      const targetKey = key.replace(sourcePrefix, targetPrefix);
      await keyValueStore.setMany({ [targetKey]: value });
    }
  }
}

async function moveFiles(
  fileStore: FileStore,
  sourceDirectory: string,
  targetDirectory: string,
): Promise<void> {
  for (const name of await fileStore.listFiles(sourceDirectory)) {
    const uri = await fileStore.findFileUri(`${sourceDirectory}/${name}`);
    const targetPath = `${targetDirectory}/${name}`;
    if (uri && !(await fileStore.findFileUri(targetPath))) {
      await fileStore.importFile(uri, targetPath);
    }
  }
}
