import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from './useServices';

/** Unlike `useSyncStatus`, this also works while signed out. */
export function useIsOnline(): boolean {
  const { connectivity } = useServices();
  const subscribe = useCallback(
    (onChange: () => void) => connectivity.subscribe(onChange),
    [connectivity],
  );
  return useSyncExternalStore(subscribe, () => connectivity.isOnline());
}
