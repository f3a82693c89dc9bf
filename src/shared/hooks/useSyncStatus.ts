import type { SyncStatus } from '../application/sync/SyncEngine';
import { queryKeys } from './queryKeys';
import { useUserSession } from './useSession';
import { useStoreQuery } from './useStoreQuery';

/** Changes with every sync, so call it in the small component that shows it. */
export function useSyncStatus(): SyncStatus {
  const { syncEngine } = useUserSession();
  return useStoreQuery(queryKeys.syncStatus, () => syncEngine.getStatus());
}
