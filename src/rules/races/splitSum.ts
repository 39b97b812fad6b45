import type { RaceTimes } from '@/types/race';

import { formatDuration } from '../durationFormats';
import { sumValues } from '../numbers';
import { SEGMENT_IDS, SPLIT_IDS } from './segments';

const TOLERANCE_SEC = 60;

export interface SumMismatch {
  /** Such as "7:13 short of the total". */
  description: string;
  /** The Transitions time that would make up a shortfall. Null if the sum is over the total. */
  balancingTransitionsSec: number | null;
}

export interface SplitSum {
  /** How many of the 16 segments have a time. */
  segmentCount: number;
  /** Includes transitions. */
  sumSec: number;
  /** Null unless all 16 segments are entered and `sumSec` is over 60 seconds from the total. */
  mismatch: SumMismatch | null;
}

function getMismatch(shortfallSec: number, transitionsSec: number): SumMismatch | null {
  if (Math.abs(shortfallSec) <= TOLERANCE_SEC) return null;
  const isShort = shortfallSec > 0;
  const difference = formatDuration(Math.abs(shortfallSec));
  return {
    description: `${difference} ${isShort ? 'short of' : 'over'} the total`,
    balancingTransitionsSec: isShort ? transitionsSec + shortfallSec : null,
  };
}

export function sumSplits(times: RaceTimes): SplitSum {
  const segmentCount = SEGMENT_IDS.filter((id) => times[id] !== undefined).length;
  const sumSec = sumValues(SPLIT_IDS.map((id) => times[id] ?? 0));
  const mismatch =
    times.total !== undefined && segmentCount === SEGMENT_IDS.length
      ? getMismatch(times.total - sumSec, times.transitions ?? 0)
      : null;
  return { segmentCount, sumSec, mismatch };
}
