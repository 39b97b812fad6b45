import { ACHIEVEMENT_IDS } from '@/types/achievement';
import type { Completion } from '@/types/completion';
import { buildHistory } from '@dev/scenarios/buildHistory';
import { SAMPLE_RACE } from '@dev/scenarios/sampleRace';
import { createCollections, createLogEntry } from '@test/support/createLogEntry';

import { BADGES, type History } from './badges';
import { listNewlyEarnedBadges } from './earnedBadges';

function listEarnedIds(history: History) {
  return listNewlyEarnedBadges(history, []).map(({ id }) => id);
}

function buildHistoryEndingWith(sessionCount: number, lastFields: Partial<Completion>): History {
  const history = buildHistory({ sessionCount });
  const completions = history.completions.map((completion, index) =>
    index === sessionCount - 1 ? { ...completion, ...lastFields } : completion,
  );
  return { ...history, completions };
}

const CYCLE_BADGES = [
  ['first_week', 4],
  ['block_foundation', 12],
  ['block_build', 24],
  ['block_peak', 36],
  ['block_race_prep', 48],
  ['sessions_48', 48],
] as const;

const COUNT_BADGES = [
  ['first_session', 1],
  ['sessions_10', 10],
  ['sessions_25', 25],
] as const;

describe('BADGES', () => {
  it('has one badge for each achievement id', () => {
    expect(BADGES.map(({ id }) => id).sort()).toEqual([...ACHIEVEMENT_IDS].sort());
  });
});

describe('listNewlyEarnedBadges', () => {
  it.each([...COUNT_BADGES, ...CYCLE_BADGES])(
    'earns %s at session %i, and not before',
    (id, count) => {
      expect(listEarnedIds(buildHistory({ sessionCount: count - 1 }))).not.toContain(id);
      expect(listEarnedIds(buildHistory({ sessionCount: count }))).toContain(id);
    },
  );

  it.each(COUNT_BADGES)('counts %s over all cycles', (id, count) => {
    expect(listEarnedIds(buildHistoryEndingWith(count, { cycleNumber: 2 }))).toContain(id);
  });

  it.each(CYCLE_BADGES)('does not earn %s across two cycles', (id, count) => {
    expect(listEarnedIds(buildHistoryEndingWith(count, { cycleNumber: 2 }))).not.toContain(id);
  });

  it.each(CYCLE_BADGES)('earns %s across a tier change', (id, count) => {
    expect(listEarnedIds(buildHistoryEndingWith(count, { tier: 'half' }))).toContain(id);
  });

  it('earns first_week in any week', () => {
    const entries = [1, 2, 3, 4].map((dayIndex) => createLogEntry({ week: 6, dayIndex }));
    expect(listEarnedIds(createCollections(...entries))).toContain('first_week');
  });

  it('does not earn first_week for four sessions from two weeks', () => {
    expect(listEarnedIds(buildHistoryEndingWith(4, { week: 2 }))).not.toContain('first_week');
  });

  it('earns first_race with one race, and not with none', () => {
    expect(listEarnedIds(buildHistory())).toEqual([]);
    expect(listEarnedIds({ ...buildHistory(), raceResults: [SAMPLE_RACE] })).toEqual([
      'first_race',
    ]);
  });

  it('earns personal_best for a heavier station lift, and not for an equal one', () => {
    const first = createLogEntry({}, { sled_push: 60 });
    const equal = createLogEntry({ dayIndex: 2 }, { sled_push: 60 });
    const heavier = createLogEntry({ dayIndex: 2 }, { sled_push: 60.25 });

    expect(listEarnedIds(createCollections(first, equal))).not.toContain('personal_best');
    expect(listEarnedIds(createCollections(first, heavier))).toContain('personal_best');
  });

  it('leaves out a badge that is already unlocked', () => {
    const unlocked = [{ id: 'first_session', unlockedAt: '2027-01-11T07:00:00.000Z' }] as const;
    expect(listNewlyEarnedBadges(buildHistory({ sessionCount: 1 }), unlocked)).toEqual([]);
  });
});
