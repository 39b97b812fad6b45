import { MOVEMENTS } from '@/data/movements';
import type { Units } from '@/types/plan';

import type { LogEntry } from '../logEntries';
import { getDisplayedGain } from './units';

export interface WeeklyWeight {
  week: number;
  weightKg: number;
}

export interface LiftHistory {
  exerciseId: string;
  /** The heaviest weight of each programme week that has an entry, in week order. */
  weeks: WeeklyWeight[];
  first: WeeklyWeight;
  latest: WeeklyWeight;
}

const CATALOGUE_INDICES = new Map(MOVEMENTS.map(({ id }, index) => [id, index]));

/** The catalogue starts with the stations in race order. A movement that it lacks sorts last. */
function getSortIndex({ exerciseId }: LiftHistory): number {
  return CATALOGUE_INDICES.get(exerciseId) ?? CATALOGUE_INDICES.size;
}

/** The numbers of the cycles in which a weight was logged, in ascending order. */
export function listCyclesWithWeights(logEntries: readonly LogEntry[]): number[] {
  const cycleNumbers = logEntries
    .filter(({ weights }) => weights.length > 0)
    .map(({ completion }) => completion.cycleNumber);
  return [...new Set(cycleNumbers)].sort((a, b) => a - b);
}

export function listLiftHistories(
  logEntries: readonly LogEntry[],
  cycleNumber: number,
): LiftHistory[] {
  const weightsByExerciseId = new Map<string, Map<number, number>>();
  for (const { completion, weights } of logEntries) {
    if (completion.cycleNumber !== cycleNumber) continue;
    for (const { exerciseId, weightKg } of weights) {
      const kgByWeek = weightsByExerciseId.get(exerciseId) ?? new Map<number, number>();
      kgByWeek.set(completion.week, Math.max(kgByWeek.get(completion.week) ?? 0, weightKg));
      weightsByExerciseId.set(exerciseId, kgByWeek);
    }
  }

  return [...weightsByExerciseId]
    .flatMap(([exerciseId, kgByWeek]) => {
      const weeks = [...kgByWeek]
        .map(([week, weightKg]) => ({ week, weightKg }))
        .sort((a, b) => a.week - b.week);
      const first = weeks.at(0);
      const latest = weeks.at(-1);
      return first && latest ? [{ exerciseId, weeks, first, latest }] : [];
    })
    .sort((a, b) => getSortIndex(a) - getSortIndex(b));
}

/** "+12.5" or "−5", from the first week to the latest. Null where the weight is the same. */
export function formatGain({ first, latest }: LiftHistory, units: Units): string | null {
  const gain = getDisplayedGain(first.weightKg, latest.weightKg, units);
  if (gain === 0) return null;
  return gain > 0 ? `+${gain}` : `−${-gain}`;
}

export function describeGain(history: LiftHistory, units: Units): string {
  const firstWeek = `week ${history.first.week}`;
  if (history.weeks.length === 1) return `First logged in ${firstWeek}`;
  const gain = formatGain(history, units);
  return gain === null ? `Same as ${firstWeek}` : `${gain} ${units} since ${firstWeek}`;
}
