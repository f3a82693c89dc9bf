import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { unwrapResponse } from '../../../shared/application/api/ApiError';
import { useServices } from '../../../shared/hooks/useServices';
import { useApiClient, useSession } from '../../../shared/hooks/useSession';

export function usePasskeySignIn(): UseMutationResult<void, Error, void> {
  const apiClient = useApiClient();
  const { passkeys } = useServices();
  const { signIn } = useSession();
  return useMutation({
    async mutationFn() {
      const { challengeId, options } = unwrapResponse(
        await apiClient.POST('/auth/passkeys/login/options'),
      );
      const credential = await passkeys.getAssertion(options);
      const body = { challengeId, credential };
      await signIn(
        unwrapResponse(await apiClient.POST('/auth/passkeys/login', { body })),
      );
    },
  });
}
