import type { WeightEntry } from '@/types/completion';
import type { Plan } from '@/types/plan';
import type { SessionTemplate } from '@/types/programme';
import type { SessionDraft, WeightInput } from '@/types/sessionDraft';

import type { WorkStep } from './workGroups';
import { getSuggestedWeightKg } from '../weights/raceLoads';
import { createWeightInput, getInputWeightKg } from '../weights/weightInput';

type WeightInputs = SessionDraft['weights'];

/** A field holds what the athlete entered, and until then the last weight that they used. */
export function getFieldInput(
  enteredWeight: WeightInput | undefined,
  lastWeight: WeightEntry | undefined,
): WeightInput {
  return enteredWeight ?? createWeightInput(lastWeight?.weightKg);
}

export function getWeightInputs(
  steps: readonly WorkStep[],
  draftWeights: WeightInputs,
  latestWeights: ReadonlyMap<string, WeightEntry>,
): WeightInputs {
  return Object.fromEntries(
    steps.map(({ movement: { id } }) => [
      id,
      getFieldInput(draftWeights[id], latestWeights.get(id)),
    ]),
  );
}

/** A substitute has no suggested load, because it has no race weight. */
export function getStepSuggestionKg(
  { exercise, movement }: Pick<WorkStep, 'exercise' | 'movement'>,
  plan: Plan,
): number | null {
  return movement.id === exercise.id ? getSuggestedWeightKg(exercise, plan) : null;
}

/** The suggested load of each field that does not hold it already. */
export function getUnusedSuggestions(
  steps: readonly WorkStep[],
  inputs: WeightInputs,
  plan: Plan,
): WeightInputs {
  const suggestions: WeightInputs = {};
  for (const step of steps) {
    const suggestionKg = getStepSuggestionKg(step, plan);
    const input = inputs[step.movement.id];
    if (suggestionKg !== null && input && getInputWeightKg(input) !== suggestionKg) {
      suggestions[step.movement.id] = createWeightInput(suggestionKg);
    }
  }
  return suggestions;
}

/** Recovers the substitutions of a completed session from the ids of its logged weights. */
export function inferSubstitutions(
  template: SessionTemplate,
  weights: readonly WeightEntry[],
): SessionDraft['substitutions'] {
  const loggedIds = new Set(weights.map(({ exerciseId }) => exerciseId));
  return Object.fromEntries(
    template.exercises.map(({ id, substitute }) => [
      id,
      substitute !== null && loggedIds.has(substitute.id) && !loggedIds.has(id),
    ]),
  );
}
