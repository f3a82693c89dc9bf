import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';

import type { ProjectTabRoutes } from '../shared/ui/routes';

/** Photos and Ask download data when they mount, so they wait for a visit. */
const PRELOADED_TABS: (keyof ProjectTabRoutes)[] = [
  'Estimate',
  'Timeline',
  'Tasks',
  'Costs',
];
/** Longer than the transition that opens the project. */
const PRELOAD_DELAY_MS = 400;

/** Mounts one tab in each idle period, so that its first visit is as fast as a later one. */
export function useTabPreload(
  navigation: BottomTabBarProps['navigation'],
): void {
  useEffect(() => {
    let isCancelled = false;
    async function preloadTabs(): Promise<void> {
      for (const name of PRELOADED_TABS) {
        await new Promise(resolve => requestIdleCallback(resolve));
        if (isCancelled) {
          return;
        }
        // `preload` replaces the parameters of a tab that the user has already opened.
        const route = navigation
          .getState()
          .routes.find(tab => tab.name === name);
        navigation.preload(name, route?.params);
      }
    }
    const timer = setTimeout(() => void preloadTabs(), PRELOAD_DELAY_MS);
    return () => {
      isCancelled = true;
      clearTimeout(timer);
    };
  }, [navigation]);
}
