import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { unwrapResponse } from '../../../shared/application/api/ApiError';
import { useApiClient, useSession } from '../../../shared/hooks/useSession';

export function useRequestCode(): UseMutationResult<void, Error, string> {
  const apiClient = useApiClient();
  return useMutation({
    async mutationFn(email) {
      unwrapResponse(await apiClient.POST('/auth/code', { body: { email } }));
    },
  });
}

export function useVerifyCode(
  email: string,
): UseMutationResult<void, Error, string> {
  const apiClient = useApiClient();
  const { signIn } = useSession();
  return useMutation({
    async mutationFn(code) {
      const body = { email, code };
      await signIn(
        unwrapResponse(await apiClient.POST('/auth/verify', { body })),
      );
    },
  });
}
