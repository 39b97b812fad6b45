import { STATIONS } from '@/data/stations';
import type { WeightEntry } from '@/types/completion';

import type { LogEntry } from '../logEntries';
import { isHeavier } from './units';

const STATION_IDS: ReadonlySet<string> = new Set(STATIONS.map(({ id }) => id));

/**
 * The station lifts that beat every earlier entry for the same lift, oldest first. A lift's first
 * entry beats nothing. `logEntries` is newest first.
 */
export function listPersonalBests(logEntries: readonly LogEntry[]): WeightEntry[] {
  const bestKgByExerciseId = new Map<string, number>();
  const personalBests: WeightEntry[] = [];
  for (const { weights } of [...logEntries].reverse()) {
    for (const weight of weights) {
      if (!STATION_IDS.has(weight.exerciseId)) continue;
      const bestKg = bestKgByExerciseId.get(weight.exerciseId) ?? weight.weightKg;
      if (isHeavier(weight.weightKg, bestKg)) personalBests.push(weight);
      bestKgByExerciseId.set(weight.exerciseId, Math.max(bestKg, weight.weightKg));
    }
  }
  return personalBests;
}
