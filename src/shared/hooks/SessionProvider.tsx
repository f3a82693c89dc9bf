import {
  notifyManager,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useLayoutEffect,
  useMemo,
  useState,
  useSyncExternalStore,
} from 'react';

import { connectQueryClient } from './connectQueryClient';
import { useServices } from './useServices';
import { SessionContext } from './useSession';
import { SessionManager } from '../application/session/SessionManager';

interface SessionProviderProps {
  children: ReactNode;
}

// With the default timer, a closing form could uncover its list one frame before the saved record.
notifyManager.setScheduler(notify => void Promise.resolve().then(notify));

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Queries read the device, and `connectQueryClient` refreshes them when it changes.
      queries: {
        networkMode: 'always',
        staleTime: Infinity,
        gcTime: Infinity,
        retry: false,
      },
      mutations: { networkMode: 'always', gcTime: Infinity },
    },
  });
}

/** Provides the session and the query client. Requires `ServicesContext`. */
export function SessionProvider({
  children,
}: SessionProviderProps): ReactElement {
  const services = useServices();
  const [manager] = useState(() => new SessionManager(services));
  const [queryClient] = useState(createQueryClient);
  const state = useSyncExternalStore(manager.subscribe, manager.getState);
  const userSession = state.status === 'signedIn' ? state.userSession : null;

  useEffect(() => {
    void manager.start();
    return () => void manager.stop();
  }, [manager]);

  // A layout effect, so that no write falls between a screen's first read and the subscription.
  useLayoutEffect(
    () =>
      userSession ? connectQueryClient(queryClient, userSession) : undefined,
    [queryClient, userSession],
  );

  const context = useMemo(() => ({ manager, state }), [manager, state]);
  return (
    <QueryClientProvider client={queryClient}>
      <SessionContext value={context}>{children}</SessionContext>
    </QueryClientProvider>
  );
}
