import * as v from 'valibot';

import { SESSIONS_PER_WEEK, tierSchema, WEEKS_PER_CYCLE } from './plan';
import { idSchema, localDateSchema, positiveIntegerSchema, timestampSchema } from './primitives';

export const completionSchema = v.object({
  id: idSchema,
  cycleNumber: positiveIntegerSchema,
  sessionTemplateId: idSchema,
  completedAt: timestampSchema,
  note: v.string(),
  healthSampleId: v.nullable(v.string()),
  /** True from a completion with sync on until its workout is written or its one retry starts. */
  healthWritePending: v.boolean(),
  /** The local date of `completedAt`, stored so that a change of time zone does not move it. */
  date: localDateSchema,
  // Copied from the template, so the record stays complete if the bundled programme changes.
  tier: tierSchema,
  week: v.pipe(positiveIntegerSchema, v.maxValue(WEEKS_PER_CYCLE)),
  dayIndex: v.pipe(positiveIntegerSchema, v.maxValue(SESSIONS_PER_WEEK)),
  durationMin: positiveIntegerSchema,
});

export const weightKgSchema = v.pipe(v.number(), v.gtValue(0));

export const weightEntrySchema = v.object({
  id: idSchema,
  completionId: idSchema,
  exerciseId: idSchema,
  weightKg: weightKgSchema,
  date: localDateSchema,
});

export type Completion = v.InferOutput<typeof completionSchema>;
export type WeightEntry = v.InferOutput<typeof weightEntrySchema>;
