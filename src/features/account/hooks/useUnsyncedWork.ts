import { useSyncStatus } from '../../../shared/hooks/useSyncStatus';
import { usePendingPhotoCount } from '../../photos';
import { describeUnsyncedWork } from '../domain/describeUnsyncedWork';

/** Describes what exists only on this device, or returns null. */
export function useUnsyncedWork(): string | null {
  const { pendingCount, rejectedCount } = useSyncStatus();
  return describeUnsyncedWork(
    pendingCount + rejectedCount,
    usePendingPhotoCount(),
  );
}
