import { format } from 'date-fns/format';

import type { SyncStatus } from '../../../shared/application/sync/SyncEngine';
import { toCalendarDate } from '../../../shared/domain/calendar/calendarDate';
import { formatDate } from '../../../shared/domain/calendar/formatDate';
import { describeUnsyncedWork } from '../../../shared/domain/describeUnsyncedWork';
import { formatCount } from '../../../shared/domain/formatCount';

export type SyncState =
  'offline' | 'failed' | 'syncing' | 'rejected' | 'synced';

export interface SyncStateText {
  state: SyncState;
  title: string;
  message: string;
}

function describeQueue(
  { pendingCount, pendingPhotoCount }: SyncStatus,
  condition: string,
): string {
  const unsyncedWork = describeUnsyncedWork(pendingCount, pendingPhotoCount);
  if (!unsyncedWork) {
    return `You can keep working. Changes will sync ${condition}.`;
  }
  const verb = pendingCount + pendingPhotoCount === 1 ? 'is' : 'are';
  return `${unsyncedWork} ${verb} saved on this phone and will sync ${condition}.`;
}

export function describeSyncState(status: SyncStatus): SyncStateText {
  const { hasFailed, isOnline, lastSyncedAt, pendingCount, rejectedCount } =
    status;
  if (!isOnline) {
    const message = describeQueue(status, "when you're back online");
    return { state: 'offline', title: "You're offline", message };
  }
  if (hasFailed) {
    const message = describeQueue(status, 'as soon as possible');
    return { state: 'failed', title: "Can't sync right now", message };
  }
  if (pendingCount > 0 || lastSyncedAt === null) {
    const message = 'Bringing this phone and your account up to date.';
    return { state: 'syncing', title: 'Syncing', message };
  }
  if (rejectedCount > 0) {
    const message = 'Edit or discard each change below.';
    return { state: 'rejected', title: 'Almost everything is synced', message };
  }
  if (status.pendingPhotoCount > 0) {
    const photos = formatCount(
      status.pendingPhotoCount,
      'photo is',
      'photos are',
    );
    const message = `${photos} only on this phone. Open Photos to check the upload.`;
    return { state: 'syncing', title: 'Almost everything is synced', message };
  }
  const message = 'Your projects are saved on this phone and in your account.';
  return { state: 'synced', title: 'Everything is synced', message };
}

/** "Last synced today at 2:05 pm", or "Last synced Sat 8 May at 2:05 pm". */
export function describeLastSync(time: number | null, today: string): string {
  if (time === null) {
    return 'Not synced yet';
  }
  const date = toCalendarDate(time);
  const day = date === today ? 'today' : formatDate(date, today);
  return `Last synced ${day} at ${format(time, 'h:mm aaa')}`;
}
