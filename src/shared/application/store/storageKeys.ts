export const SESSION_KEY = 'session';
export const CATALOGUE_KEY = 'catalogue';

/** Signing out removes every key that this function can return for `userId`. */
export function getUserKey(userId: string, name: string): string {
  return `user:${userId}:${name}`;
}

/** The `FileStore` directory for all of a user's files. Signing out deletes it. */
export function getUserDirectory(userId: string): string {
  return `users/${userId}`;
}

export function getPhotoDirectory(userId: string, projectId: string): string {
  return `${getUserDirectory(userId)}/photos/${projectId}`;
}

export function getPendingPhotoKeyPrefix(userId: string): string {
  return getUserKey(userId, 'pendingPhoto:');
}

export function getManifestKey(userId: string): string {
  return getUserKey(userId, 'manifest');
}

/** A project's records are numbered from 0, so loading them needs no index and no key scan. */
export function getRecordKey(
  userId: string,
  projectId: string,
  slot: number,
): string {
  return getUserKey(userId, `record:${projectId}:${slot}`);
}
