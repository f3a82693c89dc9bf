import type { Connectivity } from '../../src/shared/application/ports/Connectivity';

export const browserConnectivity: Connectivity = {
  isOnline: () => navigator.onLine,
  subscribe(listener) {
    const controller = new AbortController();
    window.addEventListener('online', listener, { signal: controller.signal });
    window.addEventListener('offline', listener, { signal: controller.signal });
    return () => controller.abort();
  },
};
