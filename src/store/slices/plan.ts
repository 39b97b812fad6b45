import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { EMPTY_COLLECTIONS } from '@/types/collections';
import type { Plan } from '@/types/plan';

import { cycleStarted } from '../events';

export type PlanSettings = Omit<Plan, 'id' | 'cycleNumber'>;

export const planSlice = createSlice({
  name: 'plan',
  initialState: EMPTY_COLLECTIONS.plan,
  reducers: {
    planCreated: (plan, { payload }: PayloadAction<Plan>) => plan ?? payload,
    settingsChanged: (plan, { payload }: PayloadAction<Partial<PlanSettings>>) =>
      plan && { ...plan, ...payload },
  },
  extraReducers: (builder) => {
    builder.addCase(cycleStarted, (plan, { payload }) => plan && { ...plan, ...payload });
  },
});

export const { planCreated, settingsChanged } = planSlice.actions;
