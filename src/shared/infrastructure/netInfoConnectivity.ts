import NetInfo from '@react-native-community/netinfo';

import { Emitter } from '../application/Emitter';
import type { AppLifecycle } from '../application/ports/AppLifecycle';
import type { Connectivity } from '../application/ports/Connectivity';

/** Call once: `NetInfo.configure` discards existing listeners. */
export function createNetInfoConnectivity(
  apiBaseUrl: string,
  appLifecycle: AppLifecycle,
): Connectivity {
  // The default reachability check requests a Google host. Ours is disabled, because
  // request results decide retries, and its URL is our server's in case it is ever enabled.
  NetInfo.configure({
    reachabilityUrl: `${apiBaseUrl}/health`,
    reachabilityShouldRun: () => false,
  });

  let isOnline = true;
  const changes = new Emitter();

  NetInfo.addEventListener(({ isConnected }) => {
    const hasConnection = isConnected !== false;
    if (hasConnection !== isOnline) {
      isOnline = hasConnection;
      changes.emit();
    }
  });

  // iOS does not report changes that happen while the app is in the background.
  appLifecycle.subscribe(() => {
    if (appLifecycle.isActive()) {
      void NetInfo.refresh();
    }
  });

  return { isOnline: () => isOnline, subscribe: changes.subscribe };
}
