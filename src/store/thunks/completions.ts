import { toLocalDate } from '@/rules/calendar';
import type { CompletionInput } from '@/rules/session/completionInput';
import type { Completion, WeightEntry } from '@/types/completion';
import type { SessionTemplate } from '@/types/programme';

import { completionEdited, sessionCompleted } from '../events';
import { selectPlan } from '../selectors/stored';
import type { SaveThunk } from '../types';
import { commitAction } from './commitAction';

function createWeightEntries(
  completion: Completion,
  input: CompletionInput,
  createId: () => string,
): WeightEntry[] {
  return Object.entries(input.weightsKg).map(([exerciseId, weightKg]) => ({
    id: createId(),
    completionId: completion.id,
    exerciseId,
    weightKg,
    date: completion.date,
  }));
}

export function completeSession(template: SessionTemplate, input: CompletionInput): SaveThunk {
  return (dispatch, getState, { clock, createId }) => {
    const plan = selectPlan(getState());
    const now = clock.getNow();
    const completion: Completion = {
      id: createId(),
      cycleNumber: plan.cycleNumber,
      sessionTemplateId: template.id,
      completedAt: now.toISOString(),
      note: input.note,
      healthSampleId: null,
      healthWritePending: plan.healthSync,
      date: toLocalDate(now),
      tier: template.tier,
      week: template.week,
      dayIndex: template.dayIndex,
      durationMin: template.durationMin,
    };
    const weights = createWeightEntries(completion, input, createId);
    return dispatch(commitAction(sessionCompleted({ completion, weights })));
  };
}

export function editCompletion(completion: Completion, input: CompletionInput): SaveThunk {
  return (dispatch, _getState, { createId }) => {
    const weights = createWeightEntries(completion, input, createId);
    return dispatch(
      commitAction(completionEdited({ completionId: completion.id, note: input.note, weights })),
    );
  };
}
