import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { EMPTY_COLLECTIONS } from '@/types/collections';
import type { Stopwatch } from '@/types/race';

export const stopwatchSlice = createSlice({
  name: 'stopwatch',
  initialState: EMPTY_COLLECTIONS.stopwatch,
  reducers: {
    stopwatchStarted: (_stopwatch, { payload }: PayloadAction<Stopwatch>) => payload,
    stopwatchDiscarded: () => null,
  },
});

export const { stopwatchStarted, stopwatchDiscarded } = stopwatchSlice.actions;
