import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { LocalStore } from '../../../shared/application/store/LocalStore';
import { getQueueState } from '../../../shared/application/store/StoredRecord';
import { listRejections } from '../../../shared/application/sync/rejections';
import { queryKeys } from '../../../shared/hooks/queryKeys';
import { useUserSession } from '../../../shared/hooks/useSession';
import type { UnsyncedRecords } from '../domain/buildSyncRows';

async function readUnsyncedRecords(
  store: LocalStore,
): Promise<UnsyncedRecords> {
  const records = await store.listUnsyncedRecords();
  return {
    rejected: await listRejections(store),
    waiting: records.filter(record => getQueueState(record) === 'edited'),
  };
}

export function useUnsyncedRecords(): UseQueryResult<UnsyncedRecords> {
  const { store } = useUserSession();
  return useQuery({
    queryKey: queryKeys.unsyncedRecords,
    queryFn: () => readUnsyncedRecords(store),
    structuralSharing: false,
  });
}
