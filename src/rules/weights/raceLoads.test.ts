import { buildExercise } from '@test/support/buildExercise';

import { formatRaceWeight, getRaceWeightKg, getSuggestedWeightKg } from './raceLoads';
import { toDisplayWeight } from './units';

describe('getRaceWeightKg', () => {
  it('returns the weight of the division', () => {
    expect(getRaceWeightKg('sled_pull', 'pro_m')).toBe(153);
  });

  it.each(['sled_push_drill', 'plate_push', 'row'])('returns null for %s', (movementId) => {
    expect(getRaceWeightKg(movementId, 'open_m')).toBeNull();
  });
});

describe('formatRaceWeight', () => {
  it('adds the official kilograms to a weight in pounds', () => {
    expect(formatRaceWeight(152, 'lb')).toBe('335 lb (152 kg)');
  });
});

describe('getSuggestedWeightKg', () => {
  it.each([
    ['sled_push', 'kg', 90],
    ['sled_push', 'lb', 200],
    ['farmers_carry', 'kg', 14],
    ['farmers_carry', 'lb', 30],
    ['sandbag_lunges', 'kg', 12.5],
    ['wall_balls', 'kg', 4],
    ['wall_balls', 'lb', 8],
  ] as const)('rounds 60%% of the %s in %s to %d', (movementId, units, expectedWeight) => {
    const exercise = buildExercise(movementId, { loadPercent: 60 });

    const weightKg = getSuggestedWeightKg(exercise, { division: 'open_m', units });

    expect(toDisplayWeight(weightKg!, units)).toBe(expectedWeight);
  });

  it('returns the exact race weight at 100%', () => {
    const exercise = buildExercise('sled_push', { loadPercent: 100 });

    expect(getSuggestedWeightKg(exercise, { division: 'open_m', units: 'lb' })).toBe(152);
  });

  it('returns null for a lift that is prescribed by effort', () => {
    expect(
      getSuggestedWeightKg(buildExercise('back_squat'), { division: 'open_m', units: 'kg' }),
    ).toBeNull();
  });
});
