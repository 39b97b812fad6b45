import type { Circuit, Exercise, SessionTemplate, WorkItem } from '@/types/programme';

/** One set of an exercise and the rest that follows it. */
export interface PlannedSet {
  exercise: Exercise;
  restSec: number;
}

function listStraightSets(exercise: Exercise): PlannedSet[] {
  return Array.from({ length: exercise.sets }, (_, setIndex) => ({
    exercise,
    restSec: setIndex < exercise.sets - 1 ? exercise.restSec : 0,
  }));
}

function listCircuitSets({ rounds, restSec, exercises }: Circuit): PlannedSet[] {
  return Array.from({ length: rounds }).flatMap((_, roundIndex) => {
    const roundRestSec = roundIndex < rounds - 1 ? restSec : 0;
    return exercises.map((exercise, index) => ({
      exercise,
      restSec: index < exercises.length - 1 ? exercise.restSec : roundRestSec,
    }));
  });
}

export function listWorkItemSets(item: WorkItem): PlannedSet[] {
  return item.kind === 'circuit' ? listCircuitSets(item) : listStraightSets(item.exercise);
}

/** Expands a session into its sets, in the order in which they are performed. */
export function listSessionSets({ warmUp, mainWork, coolDown }: SessionTemplate): PlannedSet[] {
  return [
    ...warmUp.flatMap(listStraightSets),
    ...mainWork.flatMap(listWorkItemSets),
    ...coolDown.flatMap(listStraightSets),
  ];
}
