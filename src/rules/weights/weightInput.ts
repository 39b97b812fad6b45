import type { Units } from '@/types/plan';
import type { ParseResult } from '@/types/primitives';
import type { WeightInput } from '@/types/sessionDraft';

import { parseWeight } from './parseWeight';
import { MAX_WEIGHT_KG, toDisplayWeight, toStoredKg } from './units';

const BLANK_WEIGHT_INPUT: WeightInput = { kind: 'typed', text: '', units: 'kg' };

export function createWeightInput(weightKg: number | null | undefined): WeightInput {
  return weightKg ? { kind: 'exact', weightKg } : BLANK_WEIGHT_INPUT;
}

/** Resolves to kilograms, or to null for a blank field. */
export function resolveWeightInput(input: WeightInput): ParseResult<number | null> {
  return input.kind === 'exact'
    ? { ok: true, value: input.weightKg }
    : parseWeight(input.text, input.units);
}

/** The kilograms in a field, or null if it is blank or invalid. */
export function getInputWeightKg(input: WeightInput): number | null {
  const result = resolveWeightInput(input);
  return result.ok ? result.value : null;
}

/** Typed text is shown as typed, unless the units have changed since. */
export function getWeightInputText(input: WeightInput, units: Units): string {
  if (input.kind === 'exact') return String(toDisplayWeight(input.weightKg, units));
  const weightKg = input.units === units ? null : getInputWeightKg(input);
  return weightKg === null ? input.text : String(toDisplayWeight(weightKg, units));
}

interface WeightStep {
  direction: 1 | -1;
  size: number;
  units: Units;
}

/** Moves to the adjacent multiple of the step size. Stepping down to zero blanks the field. */
export function stepWeightInput(
  input: WeightInput,
  { direction, size, units }: WeightStep,
): WeightInput {
  const stepCount = toDisplayWeight(getInputWeightKg(input) ?? 0, units) / size;
  const nextStepCount = direction === 1 ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1;
  const weightKg = toStoredKg(Math.max(nextStepCount, 0) * size, units);
  return createWeightInput(Math.min(weightKg, MAX_WEIGHT_KG));
}
