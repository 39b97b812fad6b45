import { getBlockForWeek } from '@/data/blocks';
import { buildHistory } from '@dev/scenarios/buildHistory';

import { getBlockProgress, getBlockStatus, getCycleProgress, listBlockProgress } from './progress';

function buildProgress(sessionCount: number, cycleNumber = 1) {
  return getCycleProgress(buildHistory({ sessionCount }).completions, cycleNumber);
}

describe('listBlockProgress', () => {
  it('divides the completions of each block by 12', () => {
    expect(listBlockProgress(buildProgress(18)).map(({ percent }) => percent)).toEqual([
      100, 50, 0, 0,
    ]);
  });

  it('counts only the requested cycle', () => {
    expect(listBlockProgress(buildProgress(51, 2)).map(({ percent }) => percent)).toEqual([
      25, 0, 0, 0,
    ]);
  });
});

describe('getBlockStatus', () => {
  it.each([
    [{ status: 'active', week: 3 }, 12, 'upcoming'],
    [{ status: 'active', week: 4 }, 12, 'current'],
    [{ status: 'active', week: 6 }, 24, 'finished'],
    [{ status: 'active', week: 7 }, 12, 'finished'],
  ] as const)(
    'at %j with %i sessions done calls Build %s',
    (position, sessionCount, expectedStatus) => {
      const buildBlockProgress = getBlockProgress(buildProgress(sessionCount), getBlockForWeek(4));

      expect(getBlockStatus(buildBlockProgress, position)).toBe(expectedStatus);
    },
  );
});
