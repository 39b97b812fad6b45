import type { Tier } from '@/types/plan';
import type { Station } from '@/types/programme';

const FULL_RUN_DISTANCE_M = 1000;
const RACE_FRACTIONS: Record<Tier, number> = { full: 1, half: 0.5 };

export function getRaceRunM(tier: Tier): number {
  return FULL_RUN_DISTANCE_M * RACE_FRACTIONS[tier];
}

/** Returns the station's metres or reps in the tier's race. */
export function getRaceVolume(tier: Tier, { distanceM, reps }: Station): number {
  return (distanceM ?? reps ?? 0) * RACE_FRACTIONS[tier];
}
