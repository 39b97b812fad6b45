import * as v from 'valibot';

import { timestampSchema } from './primitives';

export const ACHIEVEMENT_IDS = [
  'first_session',
  'first_week',
  'block_foundation',
  'block_build',
  'block_peak',
  'block_race_prep',
  'sessions_10',
  'sessions_25',
  'sessions_48',
  'first_race',
  'personal_best',
] as const;

/** Only unlocked achievements are stored. */
export const achievementSchema = v.object({
  id: v.picklist(ACHIEVEMENT_IDS),
  unlockedAt: timestampSchema,
});

export type Achievement = v.InferOutput<typeof achievementSchema>;
export type AchievementId = Achievement['id'];
