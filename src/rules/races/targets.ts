import { type RaceFormat, type RaceResult, STATION_COUNT } from '@/types/race';

import { sumValues } from '../numbers';
import { FORMAT_SCALES, getRaceTimes, type Segment, SEGMENTS } from './segments';
import { type Finish, getTypicalSplitSec } from './typicalTimes';

export const DEFAULT_GOALS_SEC: Record<RaceFormat, number> = { full: 90 * 60, half: 45 * 60 };

export const GAP_COUNT = SEGMENTS.length - 1;

/** Each of the 16 targets can be rounded up by half a second. */
const MAX_ROUNDING_SEC = 8;

export interface SplitTarget {
  segment: Segment;
  targetSec: number;
  /** Whether the source race lacks this split, so that the typical time stands in for it. */
  isFallback: boolean;
  /** The race clock at the end of the segment, including the transitions before it. */
  clockSec: number;
}

export interface RaceTargets {
  goal: Finish;
  sourceRace: RaceResult | null;
  splits: SplitTarget[];
  transitionsSec: number;
  /** How far the 16 targets exceed the goal, or 0 if rounding explains it. */
  excessSec: number;
}

function listTargets(goal: Finish, sourceRace: RaceResult | null): Omit<SplitTarget, 'clockSec'>[] {
  const raceTimes = sourceRace && getRaceTimes(sourceRace);
  return SEGMENTS.map((segment) => {
    const splitSec = raceTimes?.[segment.id];
    if (sourceRace && splitSec) {
      const targetSec = Math.round((splitSec * goal.totalSec) / sourceRace.totalSec);
      return { segment, targetSec, isFallback: false };
    }
    const targetSec = getTypicalSplitSec(segment.id, goal);
    return { segment, targetSec, isFallback: sourceRace !== null };
  });
}

function sumTargets(targets: readonly Pick<SplitTarget, 'targetSec'>[]): number {
  return sumValues(targets.map(({ targetSec }) => targetSec));
}

export function buildTargets(goal: Finish, sourceRace: RaceResult | null): RaceTargets {
  const targets = listTargets(goal, sourceRace);
  const remainderSec = goal.totalSec - sumTargets(targets);
  const excessSec = remainderSec < -MAX_ROUNDING_SEC ? -remainderSec : 0;
  const gapSec = (remainderSec + excessSec) / GAP_COUNT;
  const splits = targets.map((target, index) => ({
    ...target,
    clockSec: sumTargets(targets.slice(0, index + 1)) + Math.round(gapSec * index),
  }));
  return { goal, sourceRace, splits, transitionsSec: Math.max(remainderSec, 0), excessSec };
}

export function getRunPaceSecPerKm({ goal, splits }: RaceTargets): number {
  const runsSec = sumTargets(splits.filter(({ segment }) => segment.station === null));
  return Math.round(runsSec / (STATION_COUNT * FORMAT_SCALES[goal.format]));
}
