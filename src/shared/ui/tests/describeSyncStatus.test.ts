import { describeSyncStatus } from '../describeSyncStatus';

const SYNCED = {
  isOnline: true,
  hasFailed: false,
  pendingCount: 0,
  pendingPhotoCount: 0,
  rejectedCount: 0,
};

test.each([
  [{ pendingCount: 2 }, null],
  [{ isOnline: false }, 'Offline'],
  [{ isOnline: false, pendingCount: 3 }, 'Offline · 3 changes waiting to sync'],
  [
    { isOnline: false, pendingPhotoCount: 1 },
    'Offline · 1 photo waiting to sync',
  ],
  [
    { isOnline: false, pendingCount: 1, pendingPhotoCount: 2 },
    'Offline · 1 change and 2 photos waiting',
  ],
  [{ hasFailed: true, pendingCount: 1 }, "Can't sync · 1 change waiting"],
  [{ isOnline: false, rejectedCount: 1 }, '1 change needs attention'],
])('describes %j as %j', (status, expected) => {
  expect(describeSyncStatus({ ...SYNCED, ...status })).toBe(expected);
});
