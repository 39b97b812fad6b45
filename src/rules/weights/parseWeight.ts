import type { Units } from '@/types/plan';
import type { ParseResult } from '@/types/primitives';

import { MAX_WEIGHT_KG, toDisplayWeight, toStoredKg } from './units';

const WEIGHT_PATTERN = /^([-−+])?\s*([\d.,]+)\s*(?:(kgs?|kilos?|kilograms?|lbs?|pounds?)\.?)?$/;
const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const THOUSANDS_PATTERN = /^[1-9][.,]\d{3}$/;

function createFailure(message: string): ParseResult<never> {
  return { ok: false, message };
}

function getTypedUnits(unitsText: string | undefined, fieldUnits: Units): Units {
  if (unitsText === undefined) return fieldUnits;
  return unitsText.startsWith('k') ? 'kg' : 'lb';
}

/** Parses `text` to kilograms, or to null if blank. Units in `text` override `fieldUnits`. */
export function parseWeight(text: string, fieldUnits: Units): ParseResult<number | null> {
  const normalisedText = text.normalize('NFKC').trim().toLowerCase();
  if (normalisedText === '') return { ok: true, value: null };

  const [, sign, digits, unitsText] = WEIGHT_PATTERN.exec(normalisedText) ?? [];
  if (digits === undefined) return createFailure('Enter the weight as a number, such as 62.5.');
  if (!DECIMAL_PATTERN.test(digits)) {
    return createFailure('Enter a number with one decimal point at most, such as 62.5.');
  }

  const weight = Number(digits.replace(',', '.'));
  if (THOUSANDS_PATTERN.test(digits)) {
    const thousands = digits.replace(/[.,]/, '');
    return createFailure(`${digits} could mean ${weight} or ${thousands}. Type one of those.`);
  }

  const units = getTypedUnits(unitsText, fieldUnits);
  const weightKg = toStoredKg(weight, units);
  const isNegative = sign !== undefined && sign !== '+';
  if (isNegative || weightKg === 0) {
    return createFailure('The weight must be more than 0. Leave it blank to skip it.');
  }
  if (weightKg > MAX_WEIGHT_KG) {
    const limit = Math.floor(toDisplayWeight(MAX_WEIGHT_KG, units));
    return createFailure(`The weight can be ${limit} ${units} at most.`);
  }
  return { ok: true, value: weightKg };
}
