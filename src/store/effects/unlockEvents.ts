import type { Badge } from '@/rules/achievements/badges';
import { listUnlockedBadges } from '@/rules/achievements/badgeStatus';

import { appLaunched, sessionCompleted } from '../events';
import { selectAchievements } from '../selectors/achievements';
import { actionCommitted } from '../slices/stored';
import type { EffectThunk } from '../types';
import { subscribeToActions } from './subscribeToActions';

/**
 * Reports the badges that an edit or a race unlocks. Those of a completion are announced by its
 * sheet, and those found at launch were earned earlier.
 */
export function subscribeToUnlocks(onUnlocked: (badges: Badge[]) => void): EffectThunk {
  return subscribeToActions((storeAction, previousState) => {
    if (!actionCommitted.match(storeAction)) return;
    const { action, collections } = storeAction.payload;
    if (sessionCompleted.match(action) || appLaunched.match(action)) return;

    const previousCount = selectAchievements(previousState).length;
    const badges = listUnlockedBadges(collections.achievements.slice(previousCount));
    if (badges.length > 0) onUnlocked(badges);
  });
}
