import type { SyncStatus } from '../application/sync/SyncEngine';
import { describeUnsyncedWork } from '../domain/describeUnsyncedWork';
import { formatCount } from '../domain/formatCount';

/** Returns null while sync works, because an edit is then pending for a moment only. */
export function describeSyncStatus({
  isOnline,
  hasFailed,
  pendingCount,
  pendingPhotoCount,
  rejectedCount,
}: Omit<SyncStatus, 'isSyncing' | 'lastSyncedAt'>): string | null {
  if (rejectedCount > 0) {
    return `${formatCount(rejectedCount, 'change needs', 'changes need')} attention`;
  }
  if (isOnline && !hasFailed) {
    return null;
  }
  const cause = isOnline ? "Can't sync" : 'Offline';
  const unsyncedWork = describeUnsyncedWork(pendingCount, pendingPhotoCount);
  if (!unsyncedWork) {
    return cause;
  }
  // Two counts leave no room for the suffix on a small phone.
  const hasSuffix =
    !isOnline && (pendingCount === 0 || pendingPhotoCount === 0);
  return `${cause} · ${unsyncedWork} waiting${hasSuffix ? ' to sync' : ''}`;
}
