import { SAMPLE_RACE } from '@dev/scenarios/sampleRace';

import { getRaceTimes } from './segments';
import { sumSplits } from './splitSum';

const TIMES = getRaceTimes(SAMPLE_RACE);

describe('sumSplits', () => {
  it('sums a partial set of splits without comparing it with the total', () => {
    expect(sumSplits({ total: 6000, run_1: 290, ski_erg: 280 })).toEqual({
      segmentCount: 2,
      sumSec: 570,
      mismatch: null,
    });
  });

  it.each([5940, 6000, 6060])('accepts a sum of 6,000 seconds for a total of %i', (total) => {
    expect(sumSplits({ ...TIMES, total }).mismatch).toBeNull();
  });

  it('offers to add a shortfall of 61 seconds to the transitions', () => {
    expect(sumSplits({ ...TIMES, total: 6061 }).mismatch).toEqual({
      description: '1:01 short of the total',
      balancingTransitionsSec: 490 + 61,
    });
  });

  it('reports an excess of 61 seconds', () => {
    expect(sumSplits({ ...TIMES, total: 5939 }).mismatch).toEqual({
      description: '1:01 over the total',
      balancingTransitionsSec: null,
    });
  });
});
