import { STATIONS } from '@/data/stations';
import type { Station } from '@/types/programme';
import type { RaceFormat, RaceResult, RaceTimes, SegmentId, SplitId, TimeId } from '@/types/race';

const RUN_DISTANCE_M = 1000;

/** The share of every run and station that a format covers. */
export const FORMAT_SCALES: Record<RaceFormat, number> = { full: 1, half: 0.5 };

export interface Segment {
  id: SegmentId;
  name: string;
  /** From 1 to 8. A round is a run and the station after it. */
  round: number;
  /** Null for a run. */
  station: Station | null;
}

/** The 16 runs and stations in race order. */
export const SEGMENTS: readonly Segment[] = STATIONS.flatMap((station): Segment[] => [
  { id: `run_${station.order}`, name: `Run ${station.order}`, round: station.order, station: null },
  { id: station.id, name: station.name, round: station.order, station },
]);

export const SEGMENT_IDS: readonly SegmentId[] = SEGMENTS.map(({ id }) => id);
export const SPLIT_IDS: readonly SplitId[] = [...SEGMENT_IDS, 'transitions'];

/** In the order of the race form's fields. */
export const TIME_IDS: readonly TimeId[] = ['total', ...SPLIT_IDS];

export function findSegment(id: TimeId): Segment | undefined {
  return SEGMENTS.find((segment) => segment.id === id);
}

export function getTimeName(id: TimeId): string {
  return findSegment(id)?.name ?? (id === 'total' ? 'Total time' : 'Transitions');
}

/** Null for a station that is counted in reps. */
export function getDistanceM({ station }: Segment, format: RaceFormat): number | null {
  const fullDistanceM = station ? station.distanceM : RUN_DISTANCE_M;
  return fullDistanceM === null ? null : fullDistanceM * FORMAT_SCALES[format];
}

export function getRaceTimes(race: RaceResult): RaceTimes {
  const times: RaceTimes = { total: race.totalSec, transitions: race.transitionsSec ?? undefined };
  for (const { id, round, station } of SEGMENTS) {
    times[id] = (station ? race.stationSplitsSec : race.runSplitsSec)[round - 1] ?? undefined;
  }
  return times;
}
