import { createSelector } from '@reduxjs/toolkit';

import { describeTrainingTotals } from '@/rules/log/entryText';
import { buildLogEntries, getLatestWeights, type LogEntry } from '@/rules/logEntries';

import type { RootState } from '../types';
import { selectCompletions, selectWeightEntries } from './stored';

export const selectLogEntries = createSelector(
  [selectCompletions, selectWeightEntries],
  buildLogEntries,
);

export function selectLogEntry(state: RootState, completionId: string): LogEntry | undefined {
  return selectLogEntries(state).find(({ completion }) => completion.id === completionId);
}

export const selectLatestWeights = createSelector([selectLogEntries], getLatestWeights);

export const selectTrainingTotalsText = createSelector([selectCompletions], describeTrainingTotals);
