import { useQuery, useQueryClient } from '@tanstack/react-query';

import { unwrapResponse } from '../../../shared/application/api/ApiError';
import { useIsOnline } from '../../../shared/hooks/useIsOnline';
import { useApiClient } from '../../../shared/hooks/useSession';
import { useToday } from '../../../shared/hooks/useToday';

/** Midnight in Singapore need not be the device's, so an exhausted quota is polled. */
const EXHAUSTED_POLL_INTERVAL_MS = 60_000;

export interface QuestionQuota {
  /** Undefined until the server has answered. */
  remainingCount: number | undefined;
  refresh: () => void;
  markExhausted: () => void;
}

export function useQuestionQuota(): QuestionQuota {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const queryKey = ['questionQuota', useToday()];
  const { data } = useQuery({
    queryKey,
    enabled: useIsOnline(),
    staleTime: 0,
    refetchInterval: ({ state }) =>
      state.data === 0 && EXHAUSTED_POLL_INTERVAL_MS,
    queryFn: async () =>
      unwrapResponse(await apiClient.GET('/assistant/quota')).remainingCount,
  });
  return {
    remainingCount: data,
    refresh: () => void queryClient.invalidateQueries({ queryKey }),
    markExhausted: () => queryClient.setQueryData(queryKey, 0),
  };
}
