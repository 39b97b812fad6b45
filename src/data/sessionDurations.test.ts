import { ALL_SESSIONS } from '@test/programme/allSessions';
import { estimateSessionMin } from '@test/programme/estimateDuration';
import { findInvalidIds } from '@test/programme/findInvalidIds';
import { buildExercise } from '@test/support/buildExercise';

import { getSessionTemplate, listSessionTemplates } from './programme';

const ESTIMATE_TOLERANCE = 0.1;

describe('estimateSessionMin', () => {
  const baseSession = { ...getSessionTemplate('full', 1, 1), warmUp: [], coolDown: [] };

  it('adds straight sets and the rests between them', () => {
    const exercise = buildExercise('sled_push', { sets: 3, distanceM: 25, restSec: 60 });

    const minutes = estimateSessionMin({ ...baseSession, mainWork: [{ kind: 'sets', exercise }] });

    expect(minutes * 60).toBeCloseTo(3 * 90 + 2 * 60);
  });

  it('adds 20 s for each change of exercise in a circuit', () => {
    const exercises = [
      buildExercise('row', { distanceM: 100 }),
      buildExercise('race_pace_run', { distanceM: 1000 }),
    ];

    const minutes = estimateSessionMin({
      ...baseSession,
      mainWork: [{ kind: 'circuit', name: 'Pair', rounds: 2, restSec: 60, exercises }],
    });

    expect(minutes * 60).toBeCloseTo(2 * (31 + 330) + 60 + 3 * 20);
  });
});

describe('durationMin', () => {
  it('is within 10% of the estimate for every session', () => {
    const invalidIds = findInvalidIds(
      ALL_SESSIONS,
      (session) =>
        Math.abs(estimateSessionMin(session) / session.durationMin - 1) <= ESTIMATE_TOLERANCE,
    );

    expect(invalidIds).toEqual([]);
  });

  it.each([
    { tier: 'full', min: 55, max: 60 },
    { tier: 'half', min: 28, max: 32 },
  ] as const)(
    'is $min to $max in the $tier tier, except for the simulation',
    ({ tier, min, max }) => {
      const sessions = listSessionTemplates(tier).filter(
        ({ assessment }) => assessment !== 'simulation',
      );

      const invalidIds = findInvalidIds(
        sessions,
        ({ durationMin }) => durationMin >= min && durationMin <= max,
      );

      expect(invalidIds).toEqual([]);
    },
  );

  it.each([
    { tier: 'full', expectedMin: 55 },
    { tier: 'half', expectedMin: 30 },
  ] as const)('is $expectedMin for the first $tier session', ({ tier, expectedMin }) => {
    expect(getSessionTemplate(tier, 1, 1).durationMin).toBe(expectedMin);
  });

  it.each([
    { tier: 'full', expectedMin: 100 },
    { tier: 'half', expectedMin: 50 },
  ] as const)('is $expectedMin for the $tier simulation', ({ tier, expectedMin }) => {
    expect(getSessionTemplate(tier, 9, 4).durationMin).toBe(expectedMin);
  });
});
