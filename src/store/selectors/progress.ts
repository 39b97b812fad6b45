import { createSelector } from '@reduxjs/toolkit';

import { getCyclePosition } from '@/rules/calendar';
import { getCycleProgress } from '@/rules/progress';
import { buildSchedule } from '@/rules/schedule';
import type { LocalDate } from '@/types/primitives';

import type { RootState } from '../types';
import { selectCompletions, selectPlan } from './stored';

export function selectToday(state: RootState): LocalDate {
  return state.today;
}

export function selectCycleNumber(state: RootState): number {
  return selectPlan(state).cycleNumber;
}

export const selectCyclePosition = createSelector(
  [(state: RootState) => selectPlan(state).startDate, selectToday],
  getCyclePosition,
);

/** The source of every tick, ring and bar. */
export const selectCycleProgress = createSelector(
  [selectCompletions, selectCycleNumber],
  getCycleProgress,
);

export const selectSchedule = createSelector(
  [selectPlan, selectCycleProgress, selectToday],
  buildSchedule,
);
