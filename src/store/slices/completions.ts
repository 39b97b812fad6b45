import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';

import { EMPTY_COLLECTIONS } from '@/types/collections';
import type { Completion } from '@/types/completion';

import { completionEdited, completionUndone, sessionCompleted } from '../events';

type HealthStatus = Pick<Completion, 'id' | 'healthSampleId' | 'healthWritePending'>;

function updateCompletion(
  completions: Completion[],
  fields: Pick<Completion, 'id'> & Partial<Completion>,
): Completion[] {
  return completions.map((completion) =>
    completion.id === fields.id ? { ...completion, ...fields } : completion,
  );
}

// `current` avoids creating an Immer proxy for every record of a long history.
export const completionsSlice = createSlice({
  name: 'completions',
  initialState: EMPTY_COLLECTIONS.completions,
  reducers: {
    healthStatusChanged: (completions, { payload }: PayloadAction<HealthStatus>) =>
      updateCompletion(current(completions), payload),
  },
  extraReducers: (builder) => {
    builder
      .addCase(sessionCompleted, (completions, { payload }) => [
        ...current(completions),
        payload.completion,
      ])
      .addCase(completionEdited, (completions, { payload }) =>
        updateCompletion(current(completions), { id: payload.completionId, note: payload.note }),
      )
      .addCase(completionUndone, (completions, { payload }) =>
        current(completions).filter(({ id }) => id !== payload.completionId),
      );
  },
});

export const { healthStatusChanged } = completionsSlice.actions;
