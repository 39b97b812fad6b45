import { createSlice, current } from '@reduxjs/toolkit';

import { EMPTY_COLLECTIONS } from '@/types/collections';
import type { WeightEntry } from '@/types/completion';

import { completionEdited, completionUndone, sessionCompleted } from '../events';

function omitCompletionWeights(entries: WeightEntry[], completionId: string): WeightEntry[] {
  return entries.filter((entry) => entry.completionId !== completionId);
}

// `current` avoids creating an Immer proxy for every record of a long history.
export const weightEntriesSlice = createSlice({
  name: 'weightEntries',
  initialState: EMPTY_COLLECTIONS.weightEntries,
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addCase(sessionCompleted, (entries, { payload }) => [
        ...current(entries),
        ...payload.weights,
      ])
      .addCase(completionEdited, (entries, { payload }) => [
        ...omitCompletionWeights(current(entries), payload.completionId),
        ...payload.weights,
      ])
      .addCase(completionUndone, (entries, { payload }) =>
        omitCompletionWeights(current(entries), payload.completionId),
      );
  },
});
