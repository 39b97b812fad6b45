import type { Achievement, AchievementId } from '@/types/achievement';
import { buildHistory } from '@dev/scenarios/buildHistory';

import { getCycleProgress } from '../progress';
import { listBadgeStatuses } from './badgeStatus';

const HISTORY = buildHistory({ sessionCount: 3 });

function findStatus(id: AchievementId, cycleNumber = 1, unlocked: Achievement[] = []) {
  const cycle = getCycleProgress(HISTORY.completions, cycleNumber);
  return listBadgeStatuses(HISTORY, unlocked, cycle).find(({ badge }) => badge.id === id);
}

describe('listBadgeStatuses', () => {
  it.each([
    ['first_week', 3, 4],
    ['block_foundation', 3, 12],
    ['block_build', 0, 12],
    ['sessions_25', 3, 25],
    ['sessions_48', 3, 48],
    ['first_race', 0, 1],
  ] as const)('after three sessions shows %s at %i of %i', (id, count, target) => {
    expect(findStatus(id)).toMatchObject({ isUnlocked: false, progress: { count, target } });
  });

  it('restarts the progress of a block badge in a new cycle', () => {
    expect(findStatus('block_foundation', 2)).toMatchObject({ progress: { count: 0 } });
  });

  it('keeps the progress of a session count in a new cycle', () => {
    expect(findStatus('sessions_10', 2)).toMatchObject({ progress: { count: 3 } });
  });

  it('dates an unlock by the local day', () => {
    const unlockedAt = new Date('2027-01-11T23:50').toISOString();
    expect(findStatus('first_race', 1, [{ id: 'first_race', unlockedAt }])).toMatchObject({
      isUnlocked: true,
      unlockDate: '2027-01-11',
    });
  });
});
