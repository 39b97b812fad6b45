import * as v from 'valibot';

import { achievementSchema } from './achievement';
import { completionSchema, weightEntrySchema } from './completion';
import { planSchema } from './plan';
import { goalTimesSchema, raceResultSchema, stopwatchSchema } from './race';
import { sessionDraftSchema } from './sessionDraft';

/** Everything that the app stores. Each array is in insertion order. */
export const collectionsSchema = v.object({
  plan: v.nullable(planSchema),
  completions: v.array(completionSchema),
  weightEntries: v.array(weightEntrySchema),
  raceResults: v.array(raceResultSchema),
  achievements: v.array(achievementSchema),
  goalTimes: goalTimesSchema,
  sessionDrafts: v.array(sessionDraftSchema),
  stopwatch: v.nullable(stopwatchSchema),
});

export type Collections = v.InferOutput<typeof collectionsSchema>;
export type CollectionName = keyof Collections;

export const EMPTY_COLLECTIONS: Collections = {
  plan: null,
  completions: [],
  weightEntries: [],
  raceResults: [],
  achievements: [],
  goalTimes: { full: null, half: null },
  sessionDrafts: [],
  stopwatch: null,
};
