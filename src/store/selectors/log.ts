import { createSelector } from '@reduxjs/toolkit';

import { buildLogEntries, getLatestWeights } from '@/rules/logEntries';

import { selectCompletions, selectWeightEntries } from './stored';

export const selectLogEntries = createSelector(
  [selectCompletions, selectWeightEntries],
  buildLogEntries,
);

export const selectLatestWeights = createSelector([selectLogEntries], getLatestWeights);
