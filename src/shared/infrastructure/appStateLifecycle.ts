import { AppState } from 'react-native';

import type { AppLifecycle } from '../application/ports/AppLifecycle';

export const appStateLifecycle: AppLifecycle = {
  isActive: () => AppState.currentState === 'active',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
