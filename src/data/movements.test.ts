import { ALL_SESSIONS } from '@test/programme/allSessions';
import { findInvalidIds } from '@test/programme/findInvalidIds';

import { findMovement, getMovement, MOVEMENTS } from './movements';
import { STATIONS } from './stations';

const SUBSTITUTE_IDS = MOVEMENTS.flatMap(({ substitute }) => substitute?.id ?? []);

describe('movement lookup', () => {
  it('fills in the defaults that the catalogue omits', () => {
    expect(getMovement('walk')).toMatchObject({
      stationId: null,
      loaded: false,
      loadNote: null,
      loadStep: null,
      runPace: null,
      substitute: null,
    });
  });

  it('throws from getMovement for an unknown id', () => {
    expect(() => getMovement('unknown')).toThrow('Unknown movement id "unknown"');
  });

  it('returns undefined from findMovement for an unknown id', () => {
    expect(findMovement('unknown')).toBeUndefined();
  });
});

describe('the movement catalogue', () => {
  it.each(['id', 'name'] as const)('has no duplicate %s', (field) => {
    expect(new Set(MOVEMENTS.map((movement) => movement[field])).size).toBe(MOVEMENTS.length);
  });

  it.each(STATIONS)('has a movement with the id and name of $name', ({ id, name, weightsKg }) => {
    expect(getMovement(id)).toMatchObject({ name, stationId: id, loaded: weightsKg !== null });
  });

  it.each([
    ['sled_push', { kg: 5, lb: 10 }, 'including sled'],
    ['sled_pull', { kg: 5, lb: 10 }, 'including sled'],
    ['farmers_carry', { kg: 2, lb: 5 }, 'per hand'],
    ['sandbag_lunges', { kg: 2.5, lb: 5 }, null],
    ['wall_balls', { kg: 1, lb: 2 }, null],
  ])('states how %s is loaded', (id, loadStep, loadNote) => {
    expect(getMovement(id)).toMatchObject({ loadStep, loadNote });
  });

  it('has a substitute for every station and technique drill', () => {
    const stationMovements = MOVEMENTS.filter(({ stationId }) => stationId !== null);

    expect(findInvalidIds(stationMovements, ({ substitute }) => substitute !== null)).toEqual([]);
  });

  it('substitutes a bodyweight movement for every technique drill', () => {
    const drills = MOVEMENTS.filter(({ id, stationId }) => stationId !== null && id !== stationId);

    expect(drills.map(({ substitute }) => substitute?.id)).toEqual([
      'reach_and_hinge',
      'wall_march',
      'backward_squat_walk',
      'walkout',
      'squat_and_pull',
      'tall_march',
      'bodyweight_lunge',
      'squat_and_reach',
    ]);
  });

  it('links no substitute to a station', () => {
    const substitutes = SUBSTITUTE_IDS.map(getMovement);

    expect(findInvalidIds(substitutes, ({ stationId }) => stationId === null)).toEqual([]);
  });

  it('gives a substitute a weight field exactly when the original has one', () => {
    const invalidIds = findInvalidIds(
      MOVEMENTS,
      ({ loaded, substitute }) => !substitute || getMovement(substitute.id).loaded === loaded,
    );

    expect(invalidIds).toEqual([]);
  });

  it('prescribes no substitute in the main work, where weight fields would collide', () => {
    const invalidIds = findInvalidIds(ALL_SESSIONS, ({ exercises }) =>
      exercises.every(({ id }) => !SUBSTITUTE_IDS.includes(id)),
    );

    expect(invalidIds).toEqual([]);
  });
});
