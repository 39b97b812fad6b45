import { sumWeek, TIERS, WEEK_NUMBERS } from '@test/programme/allSessions';
import { findInvalidIds } from '@test/programme/findInvalidIds';
import { calculateTrainingLoad } from '@test/programme/sessionMetrics';

import { getSessionTemplate, listSessionTemplates } from './programme';

const MAX_EASY_RPE = 4;

describe.each(TIERS)('training load in the %s tier', (tier) => {
  const sessions = listSessionTemplates(tier);

  it.each([
    { week: 4, baseWeek: 3, min: 0.65, max: 0.8 },
    { week: 8, baseWeek: 7, min: 0.65, max: 0.8 },
    { week: 10, baseWeek: 7, min: 0.75, max: 0.9 },
    { week: 11, baseWeek: 7, min: 0.55, max: 0.7 },
    { week: 12, baseWeek: 7, min: 0.4, max: 0.55 },
  ])('in week $week is $min to $max of week $baseWeek', ({ week, baseWeek, min, max }) => {
    const ratio =
      sumWeek(tier, week, calculateTrainingLoad) / sumWeek(tier, baseWeek, calculateTrainingLoad);

    expect(ratio).toBeGreaterThanOrEqual(min);
    expect(ratio).toBeLessThanOrEqual(max);
  });

  it('never has both sessions 1 and 2 of a week at RPE 7 or more', () => {
    const invalidWeeks = WEEK_NUMBERS.filter((week) =>
      [1, 2].every((dayIndex) => getSessionTemplate(tier, week, dayIndex).rpe >= 7),
    );

    expect(invalidWeeks).toEqual([]);
  });

  it('never has two consecutive sessions at RPE 8 or more, across weeks too', () => {
    const invalidIds = findInvalidIds(sessions, ({ rpe }, index) => {
      const previousRpe = sessions[index - 1]?.rpe ?? 0;
      return rpe < 8 || previousRpe < 8;
    });

    expect(invalidIds).toEqual([]);
  });

  it('keeps every easy aerobic session at an easy RPE', () => {
    const easySessions = sessions.filter(({ kind }) => kind === 'easy_aerobic');

    expect(findInvalidIds(easySessions, ({ rpe }) => rpe <= MAX_EASY_RPE)).toEqual([]);
  });

  it('precedes the simulation with an easy session', () => {
    expect(getSessionTemplate(tier, 9, 3).kind).toBe('easy_aerobic');
  });

  it('ends the cycle with an easy session', () => {
    expect(getSessionTemplate(tier, 12, 4).kind).toBe('easy_aerobic');
  });
});
