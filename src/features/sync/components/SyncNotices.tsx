import { useEffect, useRef } from 'react';

import { useSyncStatus } from '../../../shared/hooks/useSyncStatus';
import { showNotice } from '../../../shared/ui/notices';

/** Announces a new rejection, and the delivery of changes that had to wait. Mount it once. */
export function SyncNotices(): null {
  const { hasFailed, isOnline, isSyncing, pendingCount, rejectedCount } =
    useSyncStatus();
  const previousRejectedCountRef = useRef(rejectedCount);
  const hasWaitedRef = useRef(false);

  useEffect(() => {
    if (isSyncing) {
      return;
    }
    if (rejectedCount > previousRejectedCountRef.current) {
      showNotice("A change couldn't be synced", 'error');
    } else if (hasWaitedRef.current && pendingCount + rejectedCount === 0) {
      showNotice('Your changes are synced');
    }
    previousRejectedCountRef.current = rejectedCount;
    hasWaitedRef.current =
      pendingCount > 0 && (hasWaitedRef.current || hasFailed || !isOnline);
  }, [hasFailed, isOnline, isSyncing, pendingCount, rejectedCount]);

  return null;
}
