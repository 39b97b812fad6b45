import { getProgrammeWeek, listSessionTemplates } from '@/data/programme';
import { tierSchema, WEEKS_PER_CYCLE, type Tier } from '@/types/plan';
import type { Exercise, SessionTemplate } from '@/types/programme';

import { sumBy } from './sumBy';

export const TIERS = tierSchema.options;
export const WEEK_NUMBERS = Array.from({ length: WEEKS_PER_CYCLE }, (_, index) => index + 1);
export const ALL_SESSIONS = TIERS.flatMap(listSessionTemplates);

export function listAllExercises({ warmUp, exercises, coolDown }: SessionTemplate): Exercise[] {
  return [...warmUp, ...exercises, ...coolDown];
}

export function sumWeek(
  tier: Tier,
  week: number,
  getValue: (session: SessionTemplate) => number,
): number {
  return sumBy(getProgrammeWeek(tier, week).sessions, getValue);
}
