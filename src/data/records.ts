/**
 * The shapes of the bundled JSON files, which omit default values. TypeScript widens JSON string
 * literals, so the files are cast to these types on import and validated by the test suite.
 */
import type { Units } from '@/types/plan';
import type { RunPace, SessionKind, StationId } from '@/types/programme';

export interface MovementRecord {
  id: string;
  name: string;
  cue: string;
  stationId?: StationId;
  loadNote?: string;
  /** Present when the movement has a weight field. */
  loadStep?: Record<Units, number>;
  runPace?: RunPace;
  /** The default for `ExerciseRecord.effort`. */
  effort?: string;
  substitute?: { id: string; prompt: string };
}

export interface ExerciseRecord {
  /** The id of a catalogue movement. */
  id: string;
  sets?: number;
  reps?: number;
  distanceM?: number;
  durationSec?: number;
  restSec?: number;
  loadPercent?: number;
  effort?: string;
}

export interface CircuitRecord {
  name: string;
  rounds: number;
  restSec?: number;
  exercises: ExerciseRecord[];
}

export type WorkItemRecord = ExerciseRecord | CircuitRecord;

export interface SessionRecord {
  id: string;
  kind: SessionKind;
  assessment?: 'benchmark' | 'simulation';
  title: string;
  purpose: string;
  rpe: number;
  durationMin: number;
  /** The general warm-up only. The technique lap is derived from `mainWork`. */
  warmUp: ExerciseRecord[];
  mainWork: WorkItemRecord[];
  coolDown: ExerciseRecord[];
}

export interface WeekRecord {
  week: number;
  focus: string;
  sessions: SessionRecord[];
}
