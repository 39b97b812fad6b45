import type { Achievement } from '@/types/achievement';
import type { LocalDate } from '@/types/primitives';

import { toLocalDate } from '../calendar';
import type { CycleProgress } from '../progress';
import { type Badge, type BadgeProgress, BADGES, type History } from './badges';

export type BadgeStatus =
  | { badge: Badge; isUnlocked: true; unlockDate: LocalDate }
  | { badge: Badge; isUnlocked: false; progress: BadgeProgress };

/** A locked `cycle` badge shows its progress in `currentCycle`, the only one that can still earn it. */
export function listBadgeStatuses(
  history: History,
  unlocked: readonly Achievement[],
  currentCycle: CycleProgress,
): BadgeStatus[] {
  return BADGES.map((badge) => {
    const achievement = unlocked.find(({ id }) => id === badge.id);
    if (achievement) {
      return { badge, isUnlocked: true, unlockDate: toLocalDate(achievement.unlockedAt) };
    }
    const progress =
      badge.scope === 'cycle' ? badge.getProgress(currentCycle) : badge.getProgress(history);
    return { badge, isUnlocked: false, progress };
  });
}

export function listUnlockedBadges(unlocked: readonly Achievement[]): Badge[] {
  return BADGES.filter((badge) => unlocked.some(({ id }) => id === badge.id));
}
