import { sumValues } from '@/rules/numbers';
import { SPLIT_IDS } from '@/rules/races/segments';
import { divisionSchema } from '@/types/plan';

import { RACE_FIGURES } from './raceFigures';

it('lists the splits in race order', () => {
  expect(RACE_FIGURES.segments).toEqual(SPLIT_IDS);
});

describe.each(divisionSchema.options)('the figures for %s', (division) => {
  it.each(Object.entries(RACE_FIGURES.sharesByFinishMinutes[division]))(
    'share out the whole of %s minutes',
    (_minutes, shares) => {
      expect(shares).toHaveLength(SPLIT_IDS.length);
      expect(sumValues(shares)).toBeCloseTo(1, 3);
    },
  );

  it('give one finish time for each percentile, fastest first', () => {
    const finishesSec = RACE_FIGURES.finishSecByPercentile[division];
    expect(finishesSec).toHaveLength(RACE_FIGURES.percentiles.length);
    expect(finishesSec).toEqual([...finishesSec].sort((a, b) => a - b));
  });
});
