import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { EMPTY_COLLECTIONS } from '@/types/collections';
import type { RaceFormat } from '@/types/race';

export const goalTimesSlice = createSlice({
  name: 'goalTimes',
  initialState: EMPTY_COLLECTIONS.goalTimes,
  reducers: {
    goalTimeSet: (goals, { payload }: PayloadAction<{ format: RaceFormat; goalSec: number }>) => {
      goals[payload.format] = payload.goalSec;
    },
  },
});

export const { goalTimeSet } = goalTimesSlice.actions;
