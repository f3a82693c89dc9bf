import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { unwrapResponse } from '../../../shared/application/api/ApiError';
import { useApiClient, useSession } from '../../../shared/hooks/useSession';
import { showNotice } from '../../../shared/ui/notices';

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const apiClient = useApiClient();
  const { signOut } = useSession();
  return useMutation({
    async mutationFn() {
      unwrapResponse(await apiClient.DELETE('/me'));
      // Signing out unmounts the screen, so only a notice can report its failure.
      await signOut().then(
        () => showNotice('Your data has been deleted'),
        () =>
          showNotice(
            'Your account is deleted, but some data is still on this phone',
            'error',
          ),
      );
    },
  });
}
