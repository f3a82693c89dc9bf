import { useQuery } from '@tanstack/react-query';

import { unwrapResponse } from '../../../shared/application/api/ApiError';
import { useIsOnline } from '../../../shared/hooks/useIsOnline';
import { useServices } from '../../../shared/hooks/useServices';
import { useApiClient } from '../../../shared/hooks/useSession';

/** True once both the device and the server are known to support passkeys. */
export function useCanUsePasskeys(): boolean {
  const apiClient = useApiClient();
  const { passkeys } = useServices();
  const isOnline = useIsOnline();
  const { data } = useQuery({
    queryKey: ['passkeyAvailability'],
    queryFn: async () =>
      unwrapResponse(await apiClient.GET('/auth/passkeys/availability')),
    enabled: isOnline && passkeys.isSupported(),
  });
  return data?.isEnabled ?? false;
}
