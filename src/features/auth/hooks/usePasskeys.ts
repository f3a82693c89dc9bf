import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { components } from '../../../shared/api/schema.generated';
import { unwrapResponse } from '../../../shared/application/api/ApiError';
import { useServices } from '../../../shared/hooks/useServices';
import { useApiClient } from '../../../shared/hooks/useSession';
import { showNotice } from '../../../shared/ui/notices';
import { getFailureCode } from '../domain/failures';

export type PasskeySummary = components['schemas']['PasskeySummary'];

const PASSKEYS_KEY = ['passkeys'];

function describeRegistrationFailure(failureCode: string | null): string {
  switch (failureCode) {
    case 'alreadyRegistered':
      return 'This phone already has a passkey for your account';
    case 'limit_reached':
      return 'Remove a passkey before adding another';
    default:
      return "Couldn't add the passkey. Try again.";
  }
}

export function usePasskeys(): UseQueryResult<PasskeySummary[]> {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: PASSKEYS_KEY,
    queryFn: async () => unwrapResponse(await apiClient.GET('/auth/passkeys')),
    // Another device can change the list.
    staleTime: 0,
  });
}

export function useAddPasskey(): UseMutationResult<void, Error, void> {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const { passkeys } = useServices();
  return useMutation({
    async mutationFn() {
      const { challengeId, options } = unwrapResponse(
        await apiClient.POST('/auth/passkeys/register/options'),
      );
      const credential = await passkeys.createCredential(options);
      const body = { challengeId, credential, name: passkeys.getDeviceName() };
      unwrapResponse(await apiClient.POST('/auth/passkeys/register', { body }));
    },
    async onSuccess() {
      await queryClient.invalidateQueries({ queryKey: PASSKEYS_KEY });
      showNotice('Passkey added');
    },
    onError(error) {
      const failureCode = getFailureCode(error);
      if (failureCode !== 'cancelled') {
        showNotice(describeRegistrationFailure(failureCode), 'error');
      }
    },
  });
}

export function useRemovePasskey(): UseMutationResult<void, Error, string> {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(passkeyId) {
      unwrapResponse(
        await apiClient.DELETE('/auth/passkeys/{passkey_id}', {
          params: { path: { passkey_id: passkeyId } },
        }),
      );
    },
    async onSuccess() {
      await queryClient.invalidateQueries({ queryKey: PASSKEYS_KEY });
      showNotice('Passkey removed');
    },
    onError() {
      showNotice("Couldn't remove the passkey. Try again.", 'error');
    },
  });
}
