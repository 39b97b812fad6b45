import type { Division } from '@/types/plan';
import type { RaceTimes, Stopwatch } from '@/types/race';

import { toLocalDate } from '../calendar';
import { sumValues } from '../numbers';
import type { RaceDetails } from './raceForm';
import { type Segment, SEGMENTS } from './segments';
import type { RaceTargets } from './targets';

/** Two taps closer than this are one double tap. It also keeps every split at 1 second or more. */
export const MIN_TAP_INTERVAL_MS = 1000;

/** Segments are the laps at even indexes, and transitions those at odd indexes. */
const LAP_COUNT = SEGMENTS.length * 2 - 1;

/** The interval between two taps. */
export interface Lap {
  /** For a transition, the segment that it leads to. */
  segment: Segment;
  isTransition: boolean;
  /** The race clock that the targets give for the start and the end of the lap. */
  targetStartSec: number;
  targetEndSec: number;
}

export interface StopwatchReading {
  clockSec: number;
  lapSec: number;
  /** Negative when the athlete is ahead of the targets. */
  behindSec: number;
}

export function listLaps({ splits }: RaceTargets): Lap[] {
  return splits.flatMap(({ segment, targetSec, clockSec }, index) => {
    const startSec = clockSec - targetSec;
    const lap = { segment, isTransition: false, targetStartSec: startSec, targetEndSec: clockSec };
    const previousEndSec = splits[index - 1]?.clockSec;
    if (previousEndSec === undefined) return lap;
    const targetStartSec = Math.min(previousEndSec, startSec);
    return [{ segment, isTransition: true, targetStartSec, targetEndSec: startSec }, lap];
  });
}

export function countFinishedLaps({ tapTimesMs }: Stopwatch): number {
  return tapTimesMs.length - 1;
}

function isStopwatchFinished(stopwatch: Stopwatch): boolean {
  return countFinishedLaps(stopwatch) >= LAP_COUNT;
}

/** Returns `stopwatch` itself for a double tap, or a tap after the finish. */
export function recordTap(stopwatch: Stopwatch, timeMs: number): Stopwatch {
  const lastTapMs = stopwatch.tapTimesMs.at(-1) ?? -Infinity;
  const isDoubleTap = Math.abs(timeMs - lastTapMs) < MIN_TAP_INTERVAL_MS;
  if (isDoubleTap || isStopwatchFinished(stopwatch)) return stopwatch;
  // Taps stay in order even if the system clock has been set back.
  const tapMs = Math.max(timeMs, lastTapMs + MIN_TAP_INTERVAL_MS);
  return { ...stopwatch, tapTimesMs: [...stopwatch.tapTimesMs, tapMs] };
}

/** Laps are differences of these whole seconds, so they add up to the total exactly. */
function getClockSec({ tapTimesMs }: Stopwatch, timeMs: number): number {
  return Math.floor((timeMs - (tapTimesMs[0] ?? timeMs)) / 1000);
}

/** Time gained shows when `currentLap` ends. Time lost shows as soon as it overruns its target. */
export function readStopwatch(
  stopwatch: Stopwatch,
  currentLap: Lap,
  nowMs: number,
): StopwatchReading {
  const lapStartSec = getClockSec(stopwatch, stopwatch.tapTimesMs.at(-1) ?? nowMs);
  const clockSec = Math.max(getClockSec(stopwatch, nowMs), lapStartSec);
  return {
    clockSec,
    lapSec: clockSec - lapStartSec,
    behindSec: Math.max(
      lapStartSec - currentLap.targetStartSec,
      clockSec - currentLap.targetEndSec,
    ),
  };
}

/** The times up to the latest tap. */
export function getStopwatchTimes(stopwatch: Stopwatch): RaceTimes & { total: number } {
  const tapsSec = stopwatch.tapTimesMs.map((timeMs) => getClockSec(stopwatch, timeMs));
  const lapsSec = tapsSec.slice(1).map((endSec, index) => endSec - (tapsSec[index] ?? 0));
  return {
    ...Object.fromEntries(SEGMENTS.map(({ id }, index) => [id, lapsSec[index * 2]])),
    transitions: sumValues(lapsSec.filter((_lapSec, index) => index % 2 === 1)),
    total: sumValues(lapsSec),
  };
}

/** Dated by the start, because the athlete may save it on a later day. */
export function getSimulationDetails(
  { format, tapTimesMs }: Stopwatch,
  division: Division,
): RaceDetails {
  const date = toLocalDate(new Date(tapTimesMs[0] ?? 0));
  return { eventName: 'Race simulation', date, format, division, isSimulation: true };
}
