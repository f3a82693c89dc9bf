import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useApiClient, useSession } from '../../../shared/hooks/useSession';
import { showNotice } from '../../../shared/ui/notices';

export function useSignOut(): UseMutationResult<void, Error, void> {
  const apiClient = useApiClient();
  const { signOut } = useSession();
  return useMutation({
    mutationFn: () =>
      signOut().finally(() => {
        // Signing out works offline, so a failure here only leaves the session to expire.
        apiClient.POST('/auth/logout').catch(() => undefined);
      }),
    onError: () =>
      showNotice("Couldn't clear all your data from this phone", 'error'),
  });
}
