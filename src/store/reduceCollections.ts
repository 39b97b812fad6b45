import { combineSlices, type UnknownAction } from '@reduxjs/toolkit';

import { findCompletion, getCycleProgress } from '@/rules/progress';
import { type Collections, EMPTY_COLLECTIONS } from '@/types/collections';

import { allDataDeleted, completionEdited, sessionCompleted } from './events';
import { achievementsSlice } from './slices/achievements';
import { completionsSlice } from './slices/completions';
import { goalTimesSlice } from './slices/goalTimes';
import { planCreated, planSlice } from './slices/plan';
import { raceResultsSlice } from './slices/raceResults';
import { draftEdited, sessionDraftsSlice } from './slices/sessionDrafts';
import { stopwatchResultSaved, stopwatchSlice } from './slices/stopwatch';
import { weightEntriesSlice } from './slices/weightEntries';

const reduceSlices = combineSlices(
  planSlice,
  completionsSlice,
  weightEntriesSlice,
  raceResultsSlice,
  achievementsSlice,
  goalTimesSlice,
  sessionDraftsSlice,
  stopwatchSlice,
);

/** Detects an action that an earlier commit has made obsolete, as after a double tap. */
function isObsolete({ plan, completions, stopwatch }: Collections, action: UnknownAction): boolean {
  if (plan === null) return !planCreated.match(action);
  if (sessionCompleted.match(action)) {
    const { completion } = action.payload;
    const progress = getCycleProgress(completions, completion.cycleNumber);
    return findCompletion(progress, completion) !== undefined;
  }
  if (completionEdited.match(action)) {
    return !completions.some(({ id }) => id === action.payload.completionId);
  }
  if (draftEdited.match(action)) {
    const { cycleNumber, sessionTemplateId } = action.payload.key;
    if (cycleNumber !== plan.cycleNumber) return true;
    return completions.some(
      (completion) =>
        completion.cycleNumber === cycleNumber &&
        completion.sessionTemplateId === sessionTemplateId,
    );
  }
  return stopwatchResultSaved.match(action) && stopwatch === null;
}

export function reduceCollections(collections: Collections, action: UnknownAction): Collections {
  if (allDataDeleted.match(action)) return EMPTY_COLLECTIONS;
  return isObsolete(collections, action) ? collections : reduceSlices(collections, action);
}
