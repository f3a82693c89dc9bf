import { queryKeys } from './queryKeys';
import { useUserSession } from './useSession';
import { useStoreQuery } from './useStoreQuery';
import type { SyncStatus } from '../application/sync/SyncEngine';

/** Changes with every sync, so call it in the small component that shows it. */
export function useSyncStatus(): SyncStatus {
  const { syncEngine } = useUserSession();
  return useStoreQuery(queryKeys.syncStatus, () => syncEngine.getStatus());
}
