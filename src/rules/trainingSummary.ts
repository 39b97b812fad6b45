import { findMovement } from '@/data/movements';
import { findSessionTemplate } from '@/data/programme';
import type { Completion } from '@/types/completion';
import type { Block, Exercise, Movement } from '@/types/programme';

import type { LogEntry } from './logEntries';
import { sumValues } from './numbers';
import { isHeavier } from './weights/units';

export interface WeightGain {
  movement: Movement;
  fromKg: number;
  toKg: number;
}

export interface TrainingSummary {
  sessionCount: number;
  durationMin: number;
  runningDistanceM: number;
  /** Largest first. */
  gains: WeightGain[];
}

function sumRunningM(exercises: readonly Exercise[]): number {
  return sumValues(
    exercises.map(({ runPace, sets, distanceM }) => (runPace ? sets * (distanceM ?? 0) : 0)),
  );
}

function getRunningDistanceM({ sessionTemplateId }: Completion): number {
  const template = findSessionTemplate(sessionTemplateId);
  if (!template) return 0;
  const mainWorkDistancesM = template.mainWork.map((item) =>
    item.kind === 'sets' ? sumRunningM([item.exercise]) : item.rounds * sumRunningM(item.exercises),
  );
  return sumRunningM([...template.warmUp, ...template.coolDown]) + sumValues(mainWorkDistancesM);
}

/** By exercise id, in the order of `entries`. */
function groupWeightsKg(entries: readonly LogEntry[]): Map<string, number[]> {
  const weightsKg = new Map<string, number[]>();
  for (const { exerciseId, weightKg } of entries.flatMap(({ weights }) => weights)) {
    weightsKg.set(exerciseId, [...(weightsKg.get(exerciseId) ?? []), weightKg]);
  }
  return weightsKg;
}

/** A gain counts from the best of the earlier weeks, or else from the first weight in the range. */
function listGains(
  entries: readonly LogEntry[],
  earlierEntries: readonly LogEntry[],
): WeightGain[] {
  const earlierWeightsKg = groupWeightsKg(earlierEntries);
  return [...groupWeightsKg(entries)]
    .flatMap(([exerciseId, newestFirstKg]) => {
      const movement = findMovement(exerciseId);
      const fromKg = Math.max(...(earlierWeightsKg.get(exerciseId) ?? newestFirstKg.slice(-1)));
      const toKg = Math.max(...newestFirstKg);
      return movement && isHeavier(toKg, fromKg) ? [{ movement, fromKg, toKg }] : [];
    })
    .sort((a, b) => b.toKg - b.fromKg - (a.toKg - a.fromKg));
}

export function summariseWeeks(
  logEntries: readonly LogEntry[],
  cycleNumber: number,
  [firstWeek, lastWeek]: Block['weeks'],
): TrainingSummary {
  const cycleEntries = logEntries.filter(
    ({ completion }) => completion.cycleNumber === cycleNumber,
  );
  const earlierEntries = cycleEntries.filter(({ completion }) => completion.week < firstWeek);
  const entries = cycleEntries.filter(
    ({ completion: { week } }) => week >= firstWeek && week <= lastWeek,
  );
  return {
    sessionCount: entries.length,
    durationMin: sumValues(entries.map(({ completion }) => completion.durationMin)),
    runningDistanceM: sumValues(entries.map(({ completion }) => getRunningDistanceM(completion))),
    gains: listGains(entries, earlierEntries),
  };
}
