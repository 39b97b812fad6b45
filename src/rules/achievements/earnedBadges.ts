import type { Achievement } from '@/types/achievement';
import type { Completion } from '@/types/completion';

import { type CycleProgress, getCycleProgress } from '../progress';
import { type Badge, type BadgeProgress, BADGES, type History } from './badges';

function listCycles(completions: readonly Completion[]): CycleProgress[] {
  const completionsByCycle = new Map<number, Completion[]>();
  for (const completion of completions) {
    const group = completionsByCycle.get(completion.cycleNumber) ?? [];
    group.push(completion);
    completionsByCycle.set(completion.cycleNumber, group);
  }
  return [...completionsByCycle].map(([cycleNumber, group]) =>
    getCycleProgress(group, cycleNumber),
  );
}

function isTargetReached({ count, target }: BadgeProgress): boolean {
  return count >= target;
}

/** The badges that `history` earns and that are not yet among the `unlocked`. */
export function listNewlyEarnedBadges(history: History, unlocked: readonly Achievement[]): Badge[] {
  const lockedBadges = BADGES.filter((badge) => !unlocked.some(({ id }) => id === badge.id));
  const cycles = listCycles(history.completions);
  return lockedBadges.filter((badge) =>
    badge.scope === 'cycle'
      ? cycles.some((cycle) => isTargetReached(badge.getProgress(cycle)))
      : isTargetReached(badge.getProgress(history)),
  );
}
