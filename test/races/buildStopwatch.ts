import { sumValues } from '@/rules/numbers';
import type { Stopwatch } from '@/types/race';

/** 5:00 for each of the 16 segments and 0:20 for each of the 15 transitions: 1:25:00 in all. */
export const EVEN_LAPS_SEC = Array.from({ length: 31 }, (_lap, index) => (index % 2 ? 20 : 300));

/** A Full stopwatch that has finished laps of the given durations. */
export function buildStopwatch(lapsSec: readonly number[], startMs = 0): Stopwatch {
  const endTimesMs = lapsSec.map(
    (_lapSec, index) => startMs + sumValues(lapsSec.slice(0, index + 1)) * 1000,
  );
  return { format: 'full', tapTimesMs: [startMs, ...endTimesMs] };
}
