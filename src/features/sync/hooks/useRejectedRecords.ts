import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  listRejections,
  type RejectedRecord,
} from '../../../shared/application/sync/rejections';
import { queryKeys } from '../../../shared/hooks/queryKeys';
import { useUserSession } from '../../../shared/hooks/useSession';

export function useRejectedRecords(): UseQueryResult<RejectedRecord[]> {
  const { store } = useUserSession();
  return useQuery({
    queryKey: queryKeys.rejectedRecords,
    queryFn: () => listRejections(store),
  });
}
