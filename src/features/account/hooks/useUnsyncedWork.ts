import { describeUnsyncedWork } from '../../../shared/domain/describeUnsyncedWork';
import { useSyncStatus } from '../../../shared/hooks/useSyncStatus';
import { usePendingPhotoCount } from '../../photos';

/** Describes what exists only on this device, or returns null. */
export function useUnsyncedWork(): string | null {
  const { pendingCount, rejectedCount } = useSyncStatus();
  return describeUnsyncedWork(
    pendingCount + rejectedCount,
    usePendingPhotoCount(),
  );
}
