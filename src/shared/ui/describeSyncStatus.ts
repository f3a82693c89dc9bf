import type { SyncStatus } from '../application/sync/SyncEngine';

function formatChangeCount(count: number): string {
  return count === 1 ? '1 change' : `${count} changes`;
}

/** Returns null while sync works, because an edit is then pending for a moment only. */
export function describeSyncStatus({
  isOnline,
  hasFailed,
  pendingCount,
  rejectedCount,
}: Pick<
  SyncStatus,
  'isOnline' | 'hasFailed' | 'pendingCount' | 'rejectedCount'
>): string | null {
  if (rejectedCount > 0) {
    return `${formatChangeCount(rejectedCount)} ${rejectedCount === 1 ? 'needs' : 'need'} attention`;
  }
  if (isOnline && !hasFailed) {
    return null;
  }
  const cause = isOnline ? "Can't sync" : 'Offline';
  return pendingCount > 0
    ? `${cause} · ${formatChangeCount(pendingCount)} waiting${isOnline ? '' : ' to sync'}`
    : cause;
}
