import { createSelector } from '@reduxjs/toolkit';

import { listPersonalBests } from '@/rules/weights/personalBests';
import { listCyclesWithWeights, listLiftHistories } from '@/rules/weights/weightHistory';

import type { RootState } from '../types';
import { selectLogEntries } from './log';

export const selectPersonalBests = createSelector([selectLogEntries], listPersonalBests);

export const selectCyclesWithWeights = createSelector([selectLogEntries], listCyclesWithWeights);

export const selectLiftHistories = createSelector(
  [selectLogEntries, (_state: RootState, cycleNumber: number) => cycleNumber],
  listLiftHistories,
);
