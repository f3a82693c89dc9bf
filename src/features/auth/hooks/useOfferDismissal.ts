import { useMutation, useQuery } from '@tanstack/react-query';

import { getUserKey } from '../../../shared/application/store/storageKeys';
import { useServices } from '../../../shared/hooks/useServices';
import { useUserSession } from '../../../shared/hooks/useSession';

interface OfferDismissal {
  /** False until storage has been read, so that a dismissed offer never flashes. */
  shouldShowOffer: boolean;
  dismissOffer: () => void;
}

/** Remembers, until sign-out, that the user has dismissed the passkey offer on this device. */
export function useOfferDismissal(): OfferDismissal {
  const { keyValueStore } = useServices();
  const key = getUserKey(useUserSession().user.id, 'isPasskeyOfferDismissed');
  const stored = useQuery({
    queryKey: [key],
    queryFn: () => keyValueStore.getItem(key),
  });
  const dismissal = useMutation({
    mutationFn: () => keyValueStore.setMany({ [key]: 'true' }),
    onSuccess: () => stored.refetch(),
  });
  return {
    shouldShowOffer: stored.data === null && dismissal.isIdle,
    dismissOffer: () => dismissal.mutate(),
  };
}
