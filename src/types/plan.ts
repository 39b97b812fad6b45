import * as v from 'valibot';

import { idSchema, localDateSchema, positiveIntegerSchema } from './primitives';

export const WEEKS_PER_CYCLE = 12;
export const SESSIONS_PER_WEEK = 4;
export const SESSIONS_PER_CYCLE = WEEKS_PER_CYCLE * SESSIONS_PER_WEEK;

export const tierSchema = v.picklist(['full', 'half']);
export const unitsSchema = v.picklist(['kg', 'lb']);
export const divisionSchema = v.picklist(['open_w', 'open_m', 'pro_w', 'pro_m']);

/** Weekdays are numbered as in `Date#getDay`: 0 is Sunday. */
const trainingDaysSchema = v.pipe(
  v.array(v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(6))),
  v.length(SESSIONS_PER_WEEK),
  v.check((weekdays) => new Set(weekdays).size === weekdays.length),
);

export const planSchema = v.object({
  id: idSchema,
  tier: tierSchema,
  startDate: localDateSchema,
  trainingDays: trainingDaysSchema,
  units: unitsSchema,
  division: divisionSchema,
  cycleNumber: positiveIntegerSchema,
  reminderTime: v.pipe(v.string(), v.isoTime()),
  remindersOn: v.boolean(),
  healthSync: v.boolean(),
});

export type Tier = v.InferOutput<typeof tierSchema>;
export type Units = v.InferOutput<typeof unitsSchema>;
export type Division = v.InferOutput<typeof divisionSchema>;
export type Plan = v.InferOutput<typeof planSchema>;
