import { findStation } from '@/data/stations';
import type { WeightEntry } from '@/types/completion';
import type { Plan, Units } from '@/types/plan';
import type { Exercise, Movement, RunPace } from '@/types/programme';

import { formatDate } from '../dateFormats';
import { formatDuration } from '../durationFormats';
import { formatQuantity } from '../labels';
import { formatRaceWeight, getRaceWeightKg } from '../weights/raceLoads';
import { formatWeight } from '../weights/units';

/** Seconds per km at each effort, as a multiple of race pace. */
const PACE_FACTORS: Record<RunPace, number> = { easy: 1.2, race: 1, fast: 0.94 };

export function formatKilometres(distanceM: number): string {
  return `${Math.round(distanceM / 100) / 10} km`;
}

function formatSetAmount({ sets, reps, distanceM, durationSec, runPace }: Exercise): string {
  if (distanceM !== null) {
    return runPace !== null && distanceM >= 1000 ? `${distanceM / 1000} km` : `${distanceM} m`;
  }
  if (durationSec !== null) {
    return durationSec % 60 === 0 ? `${durationSec / 60} min` : `${durationSec} s`;
  }
  return sets > 1 ? `${reps}` : formatQuantity(reps ?? 0, 'rep');
}

/** "4 × 25 m", "3 × 8", "10 reps" or "2 min". */
export function formatDose(exercise: Exercise): string {
  const amount = formatSetAmount(exercise);
  return exercise.sets > 1 ? `${exercise.sets} × ${amount}` : amount;
}

export function formatRunPace(runPace: RunPace, racePaceSecPerKm: number): string {
  return `${formatDuration(racePaceSecPerKm * PACE_FACTORS[runPace])}/km`;
}

/** "Race 152 kg, including sled", or null for a movement with no race weight. */
export function describeRaceLoad(
  { id, loadNote }: Movement,
  { division, units }: Pick<Plan, 'division' | 'units'>,
): string | null {
  const raceWeightKg = getRaceWeightKg(id, division);
  if (raceWeightKg === null) return null;
  const targetHeightM = findStation(id)?.targetHeightsM?.[division];
  const note = targetHeightM === undefined ? loadNote : `${targetHeightM} m target`;
  return `Race ${formatRaceWeight(raceWeightKg, units)}${note === null ? '' : `, ${note}`}`;
}

export function describeLastWeight(
  { loadNote }: Movement,
  lastWeight: WeightEntry | undefined,
  units: Units,
): string {
  const note = loadNote === null ? '' : ` ${loadNote}`;
  return lastWeight
    ? `Last time ${formatWeight(lastWeight.weightKg, units)}${note}, on ${formatDate(lastWeight.date, 'short')}`
    : `First time. Enter the weight${note}.`;
}
