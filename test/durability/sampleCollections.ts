import { getSessionTemplate } from '@/data/programme';
import { createEmptyDraft } from '@/rules/session/draft';
import { completeSession } from '@/store/thunks/completions';
import type { SaveThunk } from '@/store/types';
import type { Collections } from '@/types/collections';
import type { Tier } from '@/types/plan';
import { buildHistory } from '@dev/scenarios/buildHistory';
import { SAMPLE_RACE } from '@dev/scenarios/sampleRace';

/** Every collection is filled: sessions 1 and 2 are complete, and session 3 has a draft. */
export const SAMPLE_COLLECTIONS: Collections = {
  ...buildHistory({ sessionCount: 2 }),
  raceResults: [SAMPLE_RACE],
  achievements: [
    { id: 'first_session', unlockedAt: '2027-01-11T06:30:00.000Z' },
    { id: 'first_race', unlockedAt: '2027-01-11T07:00:00.000Z' },
  ],
  goalTimes: { full: 5400, half: null },
  sessionDrafts: [
    { ...createEmptyDraft({ cycleNumber: 1, sessionTemplateId: 'full-w01-d3' }), note: 'Halfway' },
  ],
  stopwatch: { format: 'full', tapTimesMs: [1_799_650_800_000] },
};

/** By default, completes the session that has the draft. */
export function completeSampleSession(dayIndex = 3, tier: Tier = 'full'): SaveThunk {
  const record = { note: 'Finished', weightsKg: { sled_push: 60 } };
  return completeSession(getSessionTemplate(tier, 1, dayIndex), record);
}
