import type { SessionTemplate, StationId } from '@/types/programme';

import { estimateSetSec } from './estimateDuration';
import { listSessionSets, listWorkItemSets } from './listSets';
import { sumBy } from './sumBy';

const RECOVERY_MOVEMENT_IDS = ['dynamic_mobility', 'mobility_flow', 'walk'];

/** Includes the runs of the warm-up and the cool-down. */
export function sumRunningM(session: SessionTemplate): number {
  const runs = listSessionSets(session).filter(({ exercise }) => exercise.runPace !== null);
  return sumBy(runs, ({ exercise }) => exercise.distanceM ?? 0);
}

/** Returns working minutes multiplied by RPE, without rests, walks, mobility and cool-down. */
export function calculateTrainingLoad(session: SessionTemplate): number {
  const workingSets = listSessionSets({ ...session, coolDown: [] }).filter(
    ({ exercise }) => !RECOVERY_MOVEMENT_IDS.includes(exercise.id),
  );
  return (sumBy(workingSets, ({ exercise }) => estimateSetSec(exercise)) / 60) * session.rpe;
}

/** Returns the station's total in the main work, in metres or reps. */
export function sumStationVolume(session: SessionTemplate, stationId: StationId): number {
  const stationSets = session.mainWork
    .flatMap(listWorkItemSets)
    .filter(({ exercise }) => exercise.id === stationId);
  return sumBy(stationSets, ({ exercise }) => exercise.distanceM ?? exercise.reps ?? 0);
}

/** Counts the runs that follow a station in the same circuit with no rest between them. */
export function countRunsAfterStation(session: SessionTemplate): number {
  return session.mainWork
    .map(listWorkItemSets)
    .flatMap((sets) =>
      sets.filter(
        ({ exercise, restSec }, index) =>
          exercise.stationId !== null && restSec === 0 && sets[index + 1]?.exercise.runPace,
      ),
    ).length;
}
