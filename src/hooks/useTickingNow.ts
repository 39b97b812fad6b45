import { useEffect, useState } from 'react';

import { useClock } from './useClock';

const TICK_INTERVAL_MS = 250;

/** The current epoch time in ms. It re-renders on every tick, so call it from a leaf component. */
export function useTickingNow(): number {
  const clock = useClock();
  const [nowMs, setNowMs] = useState(() => clock.getNow().getTime());

  useEffect(() => {
    const interval = setInterval(() => setNowMs(clock.getNow().getTime()), TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [clock]);

  return nowMs;
}
