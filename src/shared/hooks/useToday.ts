import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from './useServices';
import { toCalendarDate } from '../domain/calendar/calendarDate';

const REFRESH_INTERVAL_MS = 60_000;

/**
 * Returns the device's calendar date, and renders again when it changes. Call
 * it once per screen and pass the date to list rows: each call runs a timer.
 */
export function useToday(): string {
  const { appLifecycle, clock } = useServices();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const timer = setInterval(onChange, REFRESH_INTERVAL_MS);
      const unsubscribe = appLifecycle.subscribe(onChange);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [appLifecycle],
  );
  return useSyncExternalStore(subscribe, () => toCalendarDate(clock.getTime()));
}
