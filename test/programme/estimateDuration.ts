import type { Exercise, RunPace, SessionTemplate } from '@/types/programme';

import { listSessionSets } from './listSets';
import { sumBy } from './sumBy';

const EXERCISE_CHANGE_SEC = 20;
const DEFAULT_SEC_PER_REP = 4;
const WALL_BALL_SEC_PER_REP = 4.1;
const RUN_SEC_PER_KM: Record<RunPace, number> = { easy: 390, race: 330, fast: 310 };
const STATION_SEC_PER_M: Record<string, number> = {
  ski_erg: 0.29,
  sled_push: 3.6,
  sled_pull: 6.5,
  burpee_broad_jumps: 4.5,
  row: 0.31,
  farmers_carry: 0.7,
  sandbag_lunges: 3.1,
};

function getSecPerMetre({ id, runPace }: Exercise): number {
  const secPerMetre = runPace ? RUN_SEC_PER_KM[runPace] / 1000 : STATION_SEC_PER_M[id];
  if (secPerMetre === undefined) {
    throw new Error(`Movement "${id}" has distanceM but no rate per metre`);
  }
  return secPerMetre;
}

export function estimateSetSec(exercise: Exercise): number {
  if (exercise.distanceM !== null) {
    return exercise.distanceM * getSecPerMetre(exercise);
  }
  if (exercise.reps !== null) {
    const secPerRep = exercise.id === 'wall_balls' ? WALL_BALL_SEC_PER_REP : DEFAULT_SEC_PER_REP;
    return exercise.reps * secPerRep;
  }
  return exercise.durationSec ?? 0;
}

export function estimateSessionMin(session: SessionTemplate): number {
  const sets = listSessionSets(session);
  const changeCount = sets
    .slice(1)
    .filter(({ exercise }, previousIndex) => exercise !== sets[previousIndex]?.exercise).length;
  const workAndRestSec = sumBy(sets, ({ exercise, restSec }) => estimateSetSec(exercise) + restSec);
  return (workAndRestSec + changeCount * EXERCISE_CHANGE_SEC) / 60;
}
