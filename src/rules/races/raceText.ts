import { getMovement } from '@/data/movements';
import { type Plan, tierSchema } from '@/types/plan';
import type { RaceFormat, RaceResult, RaceTimes } from '@/types/race';

import { formatDate } from '../dateFormats';
import { sumSplits } from './splitSum';
import { formatDuration } from '../durationFormats';
import { formatList, TIER_NAMES } from '../labels';
import {
  FORMAT_SCALES,
  getDistanceM,
  getTimeName,
  type Segment,
  SEGMENTS,
  TIME_IDS,
} from './segments';
import { GAP_COUNT, getRunPaceSecPerKm, type RaceTargets, type SplitTarget } from './targets';
import { describeRaceLoad } from '../session/exerciseText';

const ERG_IDS: readonly Segment['id'][] = ['ski_erg', 'row'];
const RUN_PACE_UNIT = { distanceM: 1000, symbol: 'km' };
const ERG_PACE_UNIT = { distanceM: 500, symbol: '500 m' };

export const FORMAT_OPTIONS = tierSchema.options.map((value) => ({
  value,
  label: TIER_NAMES[value],
}));

export function getRaceName({ eventName }: RaceResult): string {
  return eventName || 'Unnamed race';
}

/** "Full race · 21 Nov 2026". */
export function formatRaceSubtitle({ format, isSimulation, date }: RaceResult): string {
  const kind = isSimulation ? 'simulation' : 'race';
  return `${TIER_NAMES[format]} ${kind} · ${formatDate(date, 'medium')}`;
}

/** "+0:12", "−0:12" or "0:00". */
export function formatDifference(differenceSec: number): string {
  const sign = differenceSec > 0 ? '+' : '−';
  return `${differenceSec === 0 ? '' : sign}${formatDuration(Math.abs(differenceSec))}`;
}

/** "0:12 slower than typical", where `reference` is "typical". */
export function describeDifference(differenceSec: number, reference: string): string {
  if (differenceSec === 0) return `Level with ${reference}`;
  const direction = differenceSec > 0 ? 'slower' : 'faster';
  return `${formatDuration(Math.abs(differenceSec))} ${direction} than ${reference}`;
}

export function describeChange(race: RaceResult, previousRace: RaceResult): string {
  return describeDifference(race.totalSec - previousRace.totalSec, getRaceName(previousRace));
}

/** Per km for a run and per 500 m for an erg. Null for the other stations. */
export function formatTargetPace(
  { segment, targetSec }: Pick<SplitTarget, 'segment' | 'targetSec'>,
  format: RaceFormat,
): string | null {
  const distanceM = getDistanceM(segment, format);
  if (distanceM === null || (segment.station && !ERG_IDS.includes(segment.id))) return null;
  const unit = segment.station ? ERG_PACE_UNIT : RUN_PACE_UNIT;
  return `${formatDuration((targetSec * unit.distanceM) / distanceM)}/${unit.symbol}`;
}

/** "500 m" or "100 m · Race 20 kg". */
export function formatSegmentWork(
  segment: Segment,
  format: RaceFormat,
  plan: Pick<Plan, 'division' | 'units'>,
): string {
  const reps = segment.station?.reps;
  const work = reps ? `${reps * FORMAT_SCALES[format]} reps` : `${getDistanceM(segment, format)} m`;
  const load = segment.station && describeRaceLoad(getMovement(segment.id), plan);
  return load === null ? work : `${work} · ${load}`;
}

export function summariseTargets(targets: RaceTargets): string {
  const pace = formatDuration(getRunPaceSecPerKm(targets));
  return `Runs at ${pace}/km · transitions ${formatDuration(targets.transitionsSec)}`;
}

export function describeTransitions({ transitionsSec }: RaceTargets): string {
  return `${formatDuration(transitionsSec / GAP_COUNT)} each`;
}

export function describeExcess({ excessSec }: RaceTargets): string | null {
  if (excessSec === 0) return null;
  return `These targets exceed your goal by ${formatDuration(excessSec)}. Check the splits and total of the race they come from.`;
}

/** Shows how the digits typed for a total or goal are being read, or else how to type them. */
export function describeReading(text: string, timeSec: number | null): string {
  const reading = timeSec === null ? text : formatDuration(timeSec);
  return reading === text ? 'Type 13000 for 1:30:00' : `Reads as ${reading}`;
}

export function describeReadTimes(times: RaceTimes): string {
  const parts = [`${sumSplits(times).segmentCount} of ${SEGMENTS.length} splits`];
  if (times.transitions !== undefined) parts.push('transitions');
  if (times.total !== undefined) parts.push('the total');
  return `Read ${formatList(parts)}.`;
}

export function describeMissingTimes(times: RaceTimes): string | null {
  const names = TIME_IDS.filter((id) => times[id] === undefined).map(getTimeName);
  return names.length > 0 ? `Not read: ${formatList(names)}.` : null;
}
