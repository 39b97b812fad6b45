import { SAMPLE_RACE } from '@dev/scenarios/sampleRace';

import { compareTimes, compareWithTypical, listLargestGains } from './comparison';

describe('compareTimes', () => {
  it('compares only the splits that both races have', () => {
    expect(compareTimes({ run_1: 290, row: 300 }, { run_1: 300, ski_erg: 280 })).toEqual([
      { id: 'run_1', splitSec: 290, differenceSec: -10 },
    ]);
  });
});

describe('compareWithTypical', () => {
  it.each([
    ['open_m', 76],
    ['open_w', 163],
  ] as const)('uses the figures for the division raced, %s', (division, differenceSec) => {
    expect(compareWithTypical({ ...SAMPLE_RACE, division })).toContainEqual({
      id: 'wall_balls',
      splitSec: 600,
      differenceSec,
    });
  });
});

describe('listLargestGains', () => {
  it('lists the three largest losses, largest first', () => {
    const gains = listLargestGains(compareWithTypical(SAMPLE_RACE));
    expect(gains.map(({ id }) => id)).toEqual(['wall_balls', 'sled_pull', 'sled_push']);
  });

  it('omits splits that were level or faster', () => {
    const comparisons = compareTimes({ run_1: 290, row: 300 }, { run_1: 300, row: 300 });
    expect(listLargestGains(comparisons)).toEqual([]);
  });
});
