import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LocalDate } from '@/types/primitives';

/** `createAppStore` preloads the real date. */
export const todaySlice = createSlice({
  name: 'today',
  initialState: '',
  reducers: {
    dateChanged: (_today, { payload }: PayloadAction<LocalDate>) => payload,
  },
});

export const { dateChanged } = todaySlice.actions;
