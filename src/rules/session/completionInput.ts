import type { WeightInput } from '@/types/sessionDraft';

import { getNoteError } from '../textLimits';
import { resolveWeightInput } from '../weights/weightInput';

export const NOTE_FIELD_ID = 'note';

/** What the athlete records about a session. `weightsKg` is keyed by exercise id. */
export interface CompletionInput {
  note: string;
  weightsKg: Record<string, number>;
}

type CompletionInputResult =
  | { ok: true; input: CompletionInput }
  /** `invalidFieldId` is the first invalid field: an exercise id or `NOTE_FIELD_ID`. */
  | { ok: false; invalidFieldId: string };

/** Blank weights are valid, and are omitted from the result. */
export function parseCompletionInput(
  weightInputs: Record<string, WeightInput>,
  note: string,
): CompletionInputResult {
  const weightsKg: Record<string, number> = {};
  for (const [exerciseId, input] of Object.entries(weightInputs)) {
    const result = resolveWeightInput(input);
    if (!result.ok) return { ok: false, invalidFieldId: exerciseId };
    if (result.value !== null) weightsKg[exerciseId] = result.value;
  }
  if (getNoteError(note) !== null) return { ok: false, invalidFieldId: NOTE_FIELD_ID };
  return { ok: true, input: { note, weightsKg } };
}
