import * as v from 'valibot';

import { divisionSchema, tierSchema } from './plan';
import { idSchema, localDateSchema, positiveIntegerSchema } from './primitives';
import type { StationId } from './programme';

export const STATION_COUNT = 8;

const splitsSchema = v.pipe(v.array(v.nullable(positiveIntegerSchema)), v.length(STATION_COUNT));

export const raceResultSchema = v.object({
  id: idSchema,
  date: localDateSchema,
  eventName: v.string(),
  format: tierSchema,
  division: divisionSchema,
  isSimulation: v.boolean(),
  totalSec: positiveIntegerSchema,
  runSplitsSec: splitsSchema,
  stationSplitsSec: splitsSchema,
  transitionsSec: v.nullable(v.pipe(v.number(), v.integer(), v.minValue(0))),
});

/** Seconds per format. Null means that the athlete has not set a goal and the default applies. */
export const goalTimesSchema = v.object({
  full: v.nullable(positiveIntegerSchema),
  half: v.nullable(positiveIntegerSchema),
});

export const stopwatchSchema = v.object({
  format: tierSchema,
  /** The epoch time of the start and of every later tap of the main button. */
  tapTimesMs: v.array(v.number()),
});

export type RaceResult = v.InferOutput<typeof raceResultSchema>;
export type RaceFormat = RaceResult['format'];
export type GoalTimes = v.InferOutput<typeof goalTimesSchema>;
export type Stopwatch = v.InferOutput<typeof stopwatchSchema>;

/** One of the 16 runs and stations. */
export type SegmentId = `run_${number}` | StationId;

/** One of the parts that add up to a finish time. */
export type SplitId = SegmentId | 'transitions';

export type TimeId = SplitId | 'total';

/** The known times of a race, in seconds. */
export type RaceTimes = Partial<Record<TimeId, number>>;
