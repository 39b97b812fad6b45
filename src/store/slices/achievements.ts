import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Achievement } from '@/types/achievement';
import { EMPTY_COLLECTIONS } from '@/types/collections';

export const achievementsSlice = createSlice({
  name: 'achievements',
  initialState: EMPTY_COLLECTIONS.achievements,
  reducers: {
    achievementsUnlocked: (achievements, { payload }: PayloadAction<Achievement[]>) => {
      achievements.push(...payload);
    },
  },
});

export const { achievementsUnlocked } = achievementsSlice.actions;
