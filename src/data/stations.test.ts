import { findStation, RULEBOOK_SEASON, STATIONS } from './stations';

describe('the stations', () => {
  it('name the rulebook season', () => {
    expect(RULEBOOK_SEASON).toBe('2026/27');
  });

  it('are listed in race order with their distance or reps', () => {
    const course = STATIONS.map(({ order, id, name, distanceM, reps }) => [
      order,
      id,
      name,
      distanceM,
      reps,
    ]);

    expect(course).toEqual([
      [1, 'ski_erg', 'Ski erg', 1000, null],
      [2, 'sled_push', 'Sled push', 50, null],
      [3, 'sled_pull', 'Sled pull', 50, null],
      [4, 'burpee_broad_jumps', 'Burpee broad jumps', 80, null],
      [5, 'row', 'Row', 1000, null],
      [6, 'farmers_carry', 'Farmers carry', 200, null],
      [7, 'sandbag_lunges', 'Sandbag lunges', 100, null],
      [8, 'wall_balls', 'Wall balls', null, 100],
    ]);
  });

  it.each([
    ['sled_push', { open_w: 102, open_m: 152, pro_w: 152, pro_m: 202 }],
    ['sled_pull', { open_w: 78, open_m: 103, pro_w: 103, pro_m: 153 }],
    ['farmers_carry', { open_w: 16, open_m: 24, pro_w: 24, pro_m: 32 }],
    ['sandbag_lunges', { open_w: 10, open_m: 20, pro_w: 20, pro_m: 30 }],
    ['wall_balls', { open_w: 4, open_m: 6, pro_w: 6, pro_m: 9 }],
  ] as const)('have the rulebook weights for %s', (id, expectedWeightsKg) => {
    expect(findStation(id)?.weightsKg).toEqual(expectedWeightsKg);
  });

  it.each(['ski_erg', 'burpee_broad_jumps', 'row'] as const)('have no weights for %s', (id) => {
    expect(findStation(id)?.weightsKg).toBeNull();
  });

  it('have target heights for wall balls only', () => {
    expect(STATIONS.filter(({ targetHeightsM }) => targetHeightsM !== null)).toMatchObject([
      { id: 'wall_balls', targetHeightsM: { open_w: 2.7, open_m: 3, pro_w: 2.7, pro_m: 3 } },
    ]);
  });
});
