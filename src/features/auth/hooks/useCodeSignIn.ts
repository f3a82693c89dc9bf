import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';

import { unwrapResponse } from '../../../shared/application/api/ApiError';
import type { SignInResult } from '../../../shared/application/session/UserSession';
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
  // A code works once, so a retry after a failure on the device reuses its result.
  const resultRef = useRef<SignInResult>(null);
  return useMutation({
    async mutationFn(code) {
      const body = { email, code };
      const result =
        resultRef.current ??
        unwrapResponse(await apiClient.POST('/auth/verify', { body }));
      resultRef.current = result;
      await signIn(result);
    },
  });
}
