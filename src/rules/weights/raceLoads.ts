import { findStation } from '@/data/stations';
import type { Division, Plan, Units } from '@/types/plan';
import type { Exercise } from '@/types/programme';

import { roundToStep } from '../numbers';
import { formatWeight, toDisplayWeight, toStoredKg } from './units';

/** Null for every movement but a loaded station's own, so for its drills and substitutes too. */
export function getRaceWeightKg(movementId: string, division: Division): number | null {
  return findStation(movementId)?.weightsKg?.[division] ?? null;
}

/** In lb, the official kg figure follows in brackets. */
export function formatRaceWeight(weightKg: number, units: Units): string {
  const officialWeight = formatWeight(weightKg, 'kg');
  return units === 'kg' ? officialWeight : `${formatWeight(weightKg, units)} (${officialWeight})`;
}

/** The prescribed share of the race weight, rounded to a load that a gym has. */
export function getSuggestedWeightKg(
  { id, loadPercent, loadStep }: Exercise,
  { division, units }: Pick<Plan, 'division' | 'units'>,
): number | null {
  const raceWeightKg = getRaceWeightKg(id, division);
  if (raceWeightKg === null || loadPercent === null || loadStep === null) return null;
  if (loadPercent === 100) return raceWeightKg;
  const weight = toDisplayWeight((raceWeightKg * loadPercent) / 100, units);
  return toStoredKg(roundToStep(weight, loadStep[units]), units);
}
