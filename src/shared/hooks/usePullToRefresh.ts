import { useMutation } from '@tanstack/react-query';

import { useUserSession } from './useSession';

/** The props of a list or `RefreshControl`. A failure shows in the header's sync status. */
export function usePullToRefresh(): {
  refreshing: boolean;
  onRefresh: () => void;
} {
  const { syncEngine } = useUserSession();
  const { isPending, mutate } = useMutation({
    mutationFn: () => syncEngine.syncNow(),
  });
  return { refreshing: isPending, onRefresh: () => mutate() };
}
