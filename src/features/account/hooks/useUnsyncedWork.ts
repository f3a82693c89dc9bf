import { describeUnsyncedWork } from '../../../shared/domain/describeUnsyncedWork';
import { useSyncStatus } from '../../../shared/hooks/useSyncStatus';

/** Describes what exists only on this device, or returns null. */
export function useUnsyncedWork(): string | null {
  const { pendingCount, rejectedCount, pendingPhotoCount } = useSyncStatus();
  return describeUnsyncedWork(pendingCount + rejectedCount, pendingPhotoCount);
}
