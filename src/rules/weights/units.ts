import type { Units } from '@/types/plan';

import { roundToHundredths, roundToStep } from '../numbers';

const LB_PER_KG = 2.20462;
const LB_DISPLAY_STEP = 0.5;

export const MAX_WEIGHT_KG = 500;

export function toDisplayWeight(weightKg: number, units: Units): number {
  return units === 'kg'
    ? roundToHundredths(weightKg)
    : roundToStep(weightKg * LB_PER_KG, LB_DISPLAY_STEP);
}

export function toStoredKg(weight: number, units: Units): number {
  return roundToHundredths(units === 'kg' ? weight : weight / LB_PER_KG);
}

export function formatWeight(weightKg: number, units: Units): string {
  return `${toDisplayWeight(weightKg, units)} ${units}`;
}

/** The difference between two weights as displayed, so that it agrees with the figures on screen. */
export function getDisplayedGain(fromKg: number, toKg: number, units: Units): number {
  return roundToHundredths(toDisplayWeight(toKg, units) - toDisplayWeight(fromKg, units));
}

/** Retyping a weight in lb can add a few grams, so a gain counts only if lb would show it too. */
export function isHeavier(weightKg: number, previousKg: number): boolean {
  return getDisplayedGain(previousKg, weightKg, 'lb') > 0;
}
