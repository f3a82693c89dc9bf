import { useEffect, useState } from 'react';

import { useServices } from '../../../shared/hooks/useServices';

const TICK_MS = 1000;

/** Returns the seconds left. It reads the clock, because timers stop while the mail app is open. */
export function useCountdown(durationSeconds: number): number {
  const { clock } = useServices();
  const [startTime] = useState(() => clock.getTime());
  const [time, setTime] = useState(startTime);
  const secondsLeft = Math.max(
    0,
    durationSeconds - Math.round((time - startTime) / TICK_MS),
  );
  const isRunning = secondsLeft > 0;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const timer = setInterval(() => setTime(clock.getTime()), TICK_MS);
    return () => clearInterval(timer);
  }, [clock, isRunning]);

  return secondsLeft;
}
