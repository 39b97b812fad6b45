import { findSessionTemplate } from '@/data/programme';
import type { WeightInput } from '@/types/sessionDraft';

import type { LogEntry } from '../logEntries';
import { createWeightInput, resolveWeightInput } from '../weights/weightInput';

export interface EntryForm {
  note: string;
  /** One field for each exercise id, in display order. */
  weights: Record<string, WeightInput>;
}

function findLoggedKg({ weights }: LogEntry, exerciseId: string): number | null {
  return weights.find((weight) => weight.exerciseId === exerciseId)?.weightKg ?? null;
}

/** For each lift of the entry's session: its id, then the id of its substitute if it has one. */
function listLiftAlternatives({ completion }: LogEntry): string[][] {
  const exercises = findSessionTemplate(completion.sessionTemplateId)?.exercises ?? [];
  return exercises
    .filter(({ loaded }) => loaded)
    .map(({ id, substitute }) => (substitute ? [id, substitute.id] : [id]));
}

/** Has a field for every logged weight, and a blank one for each lift of the session without any. */
export function createEntryForm(entry: LogEntry): EntryForm {
  const loggedIds = entry.weights.map(({ exerciseId }) => exerciseId);
  const sessionIds = listLiftAlternatives(entry).flatMap((alternativeIds) => {
    const usedIds = alternativeIds.filter((id) => loggedIds.includes(id));
    return usedIds.length > 0 ? usedIds : alternativeIds.slice(0, 1);
  });
  return {
    note: entry.completion.note,
    weights: Object.fromEntries(
      [...sessionIds, ...loggedIds].map((id) => [id, createWeightInput(findLoggedKg(entry, id))]),
    ),
  };
}

/** The ids of the session's lifts and substitutes that have no field in `form` yet. */
export function listAddableExerciseIds(entry: LogEntry, form: EntryForm): string[] {
  return [...new Set(listLiftAlternatives(entry).flat())].filter((id) => !(id in form.weights));
}

export function hasEntryChanges(entry: LogEntry, form: EntryForm): boolean {
  return (
    form.note !== entry.completion.note ||
    Object.entries(form.weights).some(([exerciseId, input]) => {
      const result = resolveWeightInput(input);
      return !result.ok || result.value !== findLoggedKg(entry, exerciseId);
    })
  );
}
