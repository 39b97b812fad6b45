import type { Tier } from '@/types/plan';
import type { BlockId } from '@/types/programme';
import { sumWeek, TIERS, WEEK_NUMBERS } from '@test/programme/allSessions';
import { findInvalidIds } from '@test/programme/findInvalidIds';
import { countRunsAfterStation, sumRunningM } from '@test/programme/sessionMetrics';

import { getBlockForWeek } from './blocks';
import { getProgrammeWeek, listSessionTemplates } from './programme';

const LIGHTER_WEEKS = [4, 8];

const MIN_RUNS_AFTER_STATION: Record<Tier, Record<BlockId, number>> = {
  full: { foundation: 2, build: 4, peak: 6, race_prep: 2 },
  half: { foundation: 1, build: 2, peak: 3, race_prep: 1 },
};

describe('weekly running distance', () => {
  it.each([
    { tier: 'full', minM: 11_000, maxM: 14_000 },
    { tier: 'half', minM: 5000, maxM: 7000 },
  ] as const)('starts at $minM to $maxM m in the $tier tier', ({ tier, minM, maxM }) => {
    const distanceM = sumWeek(tier, 1, sumRunningM);

    expect(distanceM).toBeGreaterThanOrEqual(minM);
    expect(distanceM).toBeLessThanOrEqual(maxM);
  });

  it.each([
    { tier: 'full', minM: 16_000, maxM: 20_000 },
    { tier: 'half', minM: 8000, maxM: 10_000 },
  ] as const)('peaks at $minM to $maxM m in the $tier tier', ({ tier, minM, maxM }) => {
    const distanceM = Math.max(...WEEK_NUMBERS.map((week) => sumWeek(tier, week, sumRunningM)));

    expect(distanceM).toBeGreaterThanOrEqual(minM);
    expect(distanceM).toBeLessThanOrEqual(maxM);
  });
});

describe.each(TIERS)('running in the %s tier', (tier) => {
  const sessions = listSessionTemplates(tier);

  it('is in the main work of at least three sessions every week', () => {
    const invalidWeeks = WEEK_NUMBERS.filter((week) => {
      const runningSessions = getProgrammeWeek(tier, week).sessions.filter(({ exercises }) =>
        exercises.some(({ runPace }) => runPace !== null),
      );
      return runningSessions.length < 3;
    });

    expect(invalidWeeks).toEqual([]);
  });

  it('never exceeds the longest session of the previous four weeks by more than 10%', () => {
    const laterSessions = sessions.filter(({ week }) => week > 1);

    const invalidIds = findInvalidIds(laterSessions, (session) => {
      const recentSessions = sessions.filter(
        ({ week }) => week >= session.week - 4 && week < session.week,
      );
      return sumRunningM(session) <= Math.round(Math.max(...recentSessions.map(sumRunningM)) * 1.1);
    });

    expect(invalidIds).toEqual([]);
  });

  it('directly follows a station as often as the block requires, except in lighter weeks', () => {
    const regularWeeks = WEEK_NUMBERS.filter((week) => !LIGHTER_WEEKS.includes(week));

    const invalidWeeks = regularWeeks.filter((week) => {
      const minRunCount = MIN_RUNS_AFTER_STATION[tier][getBlockForWeek(week).id];
      return sumWeek(tier, week, countRunsAfterStation) < minRunCount;
    });

    expect(invalidWeeks).toEqual([]);
  });
});
