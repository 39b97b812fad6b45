import type { Division, Tier, Units } from './plan';

export type BlockId = 'foundation' | 'build' | 'peak' | 'race_prep';

export interface Block {
  id: BlockId;
  name: string;
  weeks: [first: number, last: number];
  colour: string;
  tint: string;
  /** Replacements for `colour` (as text or a line) and `tint` in the dark colour scheme. */
  darkColour: string;
  darkTint: string;
  purpose: string;
  /** What changes in training when the athlete enters the block. */
  introduction: string;
}

export type StationId =
  | 'ski_erg'
  | 'sled_push'
  | 'sled_pull'
  | 'burpee_broad_jumps'
  | 'row'
  | 'farmers_carry'
  | 'sandbag_lunges'
  | 'wall_balls';

export interface Station {
  id: StationId;
  order: number;
  name: string;
  distanceM: number | null;
  reps: number | null;
  weightsKg: Record<Division, number> | null;
  targetHeightsM: Record<Division, number> | null;
}

export type RunPace = 'easy' | 'race' | 'fast';

/** An entry of the movement catalogue. A station's own movement has the station's id. */
export interface Movement {
  id: string;
  name: string;
  cue: string;
  stationId: StationId | null;
  /** Whether the movement has a weight field. */
  loaded: boolean;
  /** How the weight is counted, such as "per hand" or "including sled". */
  loadNote: string | null;
  /** The smallest weight increment that a gym offers. Null when not loaded. */
  loadStep: Record<Units, number> | null;
  runPace: RunPace | null;
  /** `prompt` labels the control that offers the substitute, such as "No sled?". */
  substitute: { id: string; prompt: string } | null;
}

/** A movement with its dose. Exactly one of `reps`, `distanceM` and `durationSec` is set. */
export interface Exercise extends Movement {
  sets: number;
  reps: number | null;
  distanceM: number | null;
  durationSec: number | null;
  restSec: number;
  /** The suggested load of a station lift, as a percentage of the division's race weight. */
  loadPercent: number | null;
  /** How hard to work, in plain words, such as "Leave 2 reps in reserve". */
  effort: string | null;
}

export interface StraightSets {
  kind: 'sets';
  exercise: Exercise;
}

/** One set of each exercise, in order, makes a round. `restSec` separates the rounds. */
export interface Circuit {
  kind: 'circuit';
  name: string;
  rounds: number;
  restSec: number;
  exercises: Exercise[];
}

export type WorkItem = StraightSets | Circuit;

export type SessionKind = 'strength' | 'quality_run' | 'easy_aerobic' | 'hybrid';

export interface SessionTemplate {
  id: string;
  tier: Tier;
  week: number;
  dayIndex: number;
  kind: SessionKind;
  assessment: 'benchmark' | 'simulation' | null;
  title: string;
  purpose: string;
  rpe: number;
  durationMin: number;
  /** The general warm-up, followed by the technique lap. */
  warmUp: Exercise[];
  mainWork: WorkItem[];
  /** Every exercise of `mainWork`, in order. */
  exercises: Exercise[];
  coolDown: Exercise[];
}

export interface ProgrammeWeek {
  week: number;
  focus: string;
  sessions: SessionTemplate[];
}
