import { getMovement } from '@/data/movements';
import { buildExercise } from '@test/support/buildExercise';

import { describeRaceLoad, formatDose, formatRunPace } from './exerciseText';

describe('formatDose', () => {
  it.each([
    ['sled_push', { sets: 4, distanceM: 25 }, '4 × 25 m'],
    ['back_squat', { sets: 3, reps: 8 }, '3 × 8'],
    ['wall_balls', { reps: 10 }, '10 reps'],
    ['easy_run', { distanceM: 4500 }, '4.5 km'],
    ['row', { distanceM: 1000 }, '1000 m'],
    ['walk', { durationSec: 180 }, '3 min'],
    ['walk', { sets: 2, durationSec: 45 }, '2 × 45 s'],
  ])('formats %s with %j as %s', (movementId, dose, expectedText) => {
    expect(formatDose(buildExercise(movementId, dose))).toBe(expectedText);
  });
});

describe('formatRunPace', () => {
  it.each([
    ['easy', '6:00/km'],
    ['race', '5:00/km'],
    ['fast', '4:42/km'],
  ] as const)('derives %s pace %s from a race pace of 5:00', (runPace, expectedText) => {
    expect(formatRunPace(runPace, 300)).toBe(expectedText);
  });
});

describe('describeRaceLoad', () => {
  it.each([
    ['sled_push', 'Race 102 kg, including sled'],
    ['farmers_carry', 'Race 16 kg, per hand'],
    ['sandbag_lunges', 'Race 10 kg'],
    ['wall_balls', 'Race 4 kg, 2.7 m target'],
    ['back_squat', null],
  ])('describes %s as %j', (movementId, expectedText) => {
    expect(describeRaceLoad(getMovement(movementId), { division: 'open_w', units: 'kg' })).toBe(
      expectedText,
    );
  });
});
