import * as v from 'valibot';

import type { CircuitRecord, ExerciseRecord, MovementRecord, WeekRecord } from '@/data/records';
import { SESSIONS_PER_WEEK } from '@/types/plan';
import type { Block, Station } from '@/types/programme';

const textSchema = v.pipe(v.string(), v.nonEmpty());
const countSchema = v.pipe(v.number(), v.integer(), v.minValue(1));
const positiveSchema = v.pipe(v.number(), v.gtValue(0));
const colourSchema = v.pipe(v.string(), v.regex(/^#[0-9a-f]{6}$/));
const movementIdSchema = v.pipe(v.string(), v.regex(/^[a-z]+(_[a-z]+)*$/));

const stationIdSchema = v.picklist([
  'ski_erg',
  'sled_push',
  'sled_pull',
  'burpee_broad_jumps',
  'row',
  'farmers_carry',
  'sandbag_lunges',
  'wall_balls',
]);

const divisionValuesSchema = v.strictObject({
  open_w: positiveSchema,
  open_m: positiveSchema,
  pro_w: positiveSchema,
  pro_m: positiveSchema,
});

export const blockSchema: v.GenericSchema<Block> = v.strictObject({
  id: v.picklist(['foundation', 'build', 'peak', 'race_prep']),
  name: textSchema,
  weeks: v.strictTuple([countSchema, countSchema]),
  colour: colourSchema,
  tint: colourSchema,
  darkColour: colourSchema,
  darkTint: colourSchema,
  purpose: textSchema,
  introduction: textSchema,
});

export const stationSchema: v.GenericSchema<Station> = v.strictObject({
  id: stationIdSchema,
  order: countSchema,
  name: textSchema,
  distanceM: v.nullable(countSchema),
  reps: v.nullable(countSchema),
  weightsKg: v.nullable(divisionValuesSchema),
  targetHeightsM: v.nullable(divisionValuesSchema),
});

export const movementSchema: v.GenericSchema<MovementRecord> = v.strictObject({
  id: movementIdSchema,
  name: textSchema,
  cue: textSchema,
  stationId: v.optional(stationIdSchema),
  loadNote: v.optional(textSchema),
  loadStep: v.optional(v.strictObject({ kg: positiveSchema, lb: positiveSchema })),
  runPace: v.optional(v.picklist(['easy', 'race', 'fast'])),
  effort: v.optional(textSchema),
  substitute: v.optional(v.strictObject({ id: movementIdSchema, prompt: textSchema })),
});

export const exerciseSchema: v.GenericSchema<ExerciseRecord> = v.strictObject({
  id: movementIdSchema,
  sets: v.optional(countSchema),
  reps: v.optional(countSchema),
  distanceM: v.optional(countSchema),
  durationSec: v.optional(countSchema),
  restSec: v.optional(countSchema),
  loadPercent: v.optional(countSchema),
  effort: v.optional(textSchema),
});

const circuitSchema: v.GenericSchema<CircuitRecord> = v.strictObject({
  name: textSchema,
  rounds: countSchema,
  restSec: v.optional(countSchema),
  exercises: v.pipe(v.array(exerciseSchema), v.minLength(2)),
});

const sessionSchema = v.strictObject({
  id: textSchema,
  kind: v.picklist(['strength', 'quality_run', 'easy_aerobic', 'hybrid']),
  assessment: v.optional(v.picklist(['benchmark', 'simulation'])),
  title: textSchema,
  purpose: textSchema,
  rpe: v.pipe(countSchema, v.maxValue(10)),
  durationMin: countSchema,
  warmUp: v.pipe(v.array(exerciseSchema), v.nonEmpty()),
  mainWork: v.pipe(v.array(v.union([exerciseSchema, circuitSchema])), v.nonEmpty()),
  coolDown: v.pipe(v.array(exerciseSchema), v.nonEmpty()),
});

export const weekSchema: v.GenericSchema<WeekRecord> = v.strictObject({
  week: countSchema,
  focus: textSchema,
  sessions: v.pipe(v.array(sessionSchema), v.length(SESSIONS_PER_WEEK)),
});
