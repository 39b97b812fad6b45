import type { Division } from '@/types/plan';

import raceFiguresJson from './raceFigures.json';

interface RaceFigures {
  season: string;
  results: number;
  events: number;
  /** The 16 segment ids in race order, then `transitions`. */
  segments: string[];
  /** Shares of the finish time, in the order of `segments`. */
  sharesByFinishMinutes: Record<Division, Record<string, number[]>>;
  percentiles: number[];
  /** Full-format finish times at `percentiles`, fastest first. */
  finishSecByPercentile: Record<Division, number[]>;
}

/** Aggregates of published results. docs/race-targets.md gives their source and method. */
export const RACE_FIGURES: RaceFigures = raceFiguresJson;
