import { useRef } from 'react';

import { useClock } from './useClock';

export interface Cooldown {
  start(): void;
  /** Whether `start` was called less than `durationMs` ago. */
  isActive(): boolean;
}

export function useCooldown(durationMs: number): Cooldown {
  const clock = useClock();
  const startedAtMs = useRef(-Infinity);
  return {
    start: () => {
      startedAtMs.current = clock.getNow().getTime();
    },
    isActive: () => Math.abs(clock.getNow().getTime() - startedAtMs.current) < durationMs,
  };
}
