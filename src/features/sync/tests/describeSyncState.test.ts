import type { SyncStatus } from '../../../shared/application/sync/SyncEngine';
import { describeSyncState } from '../domain/describeSyncState';

const SYNCED: SyncStatus = {
  isOnline: true,
  isSyncing: false,
  hasFailed: false,
  pendingCount: 0,
  pendingPhotoCount: 0,
  rejectedCount: 0,
  lastSyncedAt: 1_800_000_000_000,
};

test('counts waiting photos with the changes while offline', () => {
  const status = {
    ...SYNCED,
    isOnline: false,
    pendingCount: 1,
    pendingPhotoCount: 2,
  };

  expect(describeSyncState(status).message).toBe(
    "1 change and 2 photos are saved on this phone and will sync when you're back online.",
  );
});

test('does not report everything as synced while a photo waits', () => {
  expect(describeSyncState({ ...SYNCED, pendingPhotoCount: 1 })).toMatchObject({
    title: 'Almost everything is synced',
    message: '1 photo is only on this phone. Open Photos to check the upload.',
  });
});
