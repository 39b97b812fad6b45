import type { RaceResult, RaceTimes, SplitId } from '@/types/race';

import { getRaceTimes, SPLIT_IDS } from './segments';
import type { RaceTargets } from './targets';
import { getTypicalSplitSec } from './typicalTimes';

const GAIN_COUNT = 3;

export interface SplitComparison {
  id: SplitId;
  splitSec: number;
  /** Positive if the split was slower than the reference. */
  differenceSec: number;
}

/** In race order. Omits each split that either argument lacks. */
export function compareTimes(times: RaceTimes, referenceTimes: RaceTimes): SplitComparison[] {
  return SPLIT_IDS.flatMap((id) => {
    const splitSec = times[id];
    const referenceSec = referenceTimes[id];
    if (splitSec === undefined || referenceSec === undefined) return [];
    return { id, splitSec, differenceSec: splitSec - referenceSec };
  });
}

export function compareWithTypical(race: RaceResult): SplitComparison[] {
  const typicalTimes = SPLIT_IDS.map((id) => [id, getTypicalSplitSec(id, race)] as const);
  return compareTimes(getRaceTimes(race), Object.fromEntries(typicalTimes));
}

export function compareWithTargets(times: RaceTimes, { splits }: RaceTargets): SplitComparison[] {
  const targetTimes = splits.map(({ segment, targetSec }) => [segment.id, targetSec] as const);
  return compareTimes(times, Object.fromEntries(targetTimes));
}

/** Up to three splits that were slower than the reference, by the most first. */
export function listLargestGains(comparisons: readonly SplitComparison[]): SplitComparison[] {
  return comparisons
    .filter(({ differenceSec }) => differenceSec > 0)
    .sort((a, b) => b.differenceSec - a.differenceSec)
    .slice(0, GAIN_COUNT);
}
