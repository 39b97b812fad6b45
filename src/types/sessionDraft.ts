import * as v from 'valibot';

import { weightKgSchema } from './completion';
import { unitsSchema } from './plan';
import { idSchema, positiveIntegerSchema } from './primitives';

/**
 * The content of a weight field. An `exact` value is never converted through its displayed text,
 * which would turn 60 kg (shown as 132.5 lb) into 60.10 kg.
 */
const weightInputSchema = v.variant('kind', [
  v.object({ kind: v.literal('exact'), weightKg: weightKgSchema }),
  v.object({ kind: v.literal('typed'), text: v.string(), units: unitsSchema }),
]);

const countdownSchema = v.object({
  /** The key in `checkedSets` to check when the timed work ends. */
  setKey: v.nullable(v.string()),
  label: v.string(),
  startedAtMs: v.number(),
  workSec: v.number(),
  restSec: v.number(),
});

export const sessionDraftSchema = v.object({
  id: idSchema,
  cycleNumber: positiveIntegerSchema,
  sessionTemplateId: idSchema,
  note: v.string(),
  /** By exercise id. An exercise with no entry shows its pre-filled weight. */
  weights: v.record(v.string(), weightInputSchema),
  /** By the id of the prescribed exercise: true where its substitute is used. */
  substitutions: v.record(v.string(), v.boolean()),
  checkedSets: v.record(v.string(), v.boolean()),
  countdown: v.nullable(countdownSchema),
});

export type WeightInput = v.InferOutput<typeof weightInputSchema>;
export type Countdown = v.InferOutput<typeof countdownSchema>;
export type SessionDraft = v.InferOutput<typeof sessionDraftSchema>;
