import { getMovement } from '@/data/movements';
import type { Exercise, Movement, SessionTemplate, WorkItem } from '@/types/programme';
import type { SessionDraft } from '@/types/sessionDraft';

type Substitutions = SessionDraft['substitutions'];

export interface WorkStep {
  /** The prescribed exercise, which sets the dose. */
  exercise: Exercise;
  /** What the athlete does: the exercise itself, or its substitute. */
  movement: Movement;
  /** False where the movement already appeared in the session, with its cue and weight field. */
  isFirstOccurrence: boolean;
}

/** Straight sets or a circuit, in the form that the two have in common. */
export interface WorkGroup {
  kind: WorkItem['kind'];
  name: string;
  /** One key into `SessionDraft.checkedSets` for each set or round. */
  setKeys: string[];
  restSec: number;
  steps: WorkStep[];
}

export function getChosenMovement(exercise: Exercise, substitutions: Substitutions): Movement {
  return exercise.substitute && substitutions[exercise.id]
    ? getMovement(exercise.substitute.id)
    : exercise;
}

function listSetKeys(item: WorkItem, itemIndex: number): string[] {
  const setCount = item.kind === 'sets' ? item.exercise.sets : item.rounds;
  return Array.from({ length: setCount }, (_, setIndex) => `${itemIndex}:${setIndex}`);
}

export function listWorkGroups(
  template: SessionTemplate,
  substitutions: Substitutions,
): WorkGroup[] {
  const seenMovementIds = new Set<string>();

  function createStep(exercise: Exercise): WorkStep {
    const movement = getChosenMovement(exercise, substitutions);
    const isFirstOccurrence = !seenMovementIds.has(movement.id);
    seenMovementIds.add(movement.id);
    return { exercise, movement, isFirstOccurrence };
  }

  return template.mainWork.map((item, itemIndex) => {
    const setKeys = listSetKeys(item, itemIndex);
    if (item.kind === 'circuit') {
      const { kind, name, restSec } = item;
      return { kind, name, setKeys, restSec, steps: item.exercises.map(createStep) };
    }
    const step = createStep(item.exercise);
    return {
      kind: item.kind,
      name: step.movement.name,
      setKeys,
      restSec: item.exercise.restSec,
      steps: [step],
    };
  });
}

/** The steps that have a weight field: one for each loaded movement. */
export function listWeightedSteps(groups: readonly WorkGroup[]): WorkStep[] {
  return groups
    .flatMap(({ steps }) => steps)
    .filter(({ movement, isFirstOccurrence }) => movement.loaded && isFirstOccurrence);
}

export function countSets(
  template: SessionTemplate,
  checkedSets: SessionDraft['checkedSets'],
): { checkedCount: number; totalCount: number } {
  const setKeys = template.mainWork.flatMap(listSetKeys);
  return {
    checkedCount: setKeys.filter((key) => checkedSets[key]).length,
    totalCount: setKeys.length,
  };
}
