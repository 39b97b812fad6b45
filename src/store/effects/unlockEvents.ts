import { addListener, type ListenerEffectAPI, removeListener } from '@reduxjs/toolkit';

import type { Badge } from '@/rules/achievements/badges';
import { listUnlockedBadges } from '@/rules/achievements/badgeStatus';

import { appLaunched, sessionCompleted } from '../events';
import { selectAchievements } from '../selectors/achievements';
import { actionCommitted } from '../slices/stored';
import type { AppDispatch, EffectThunk, RootState } from '../types';

/**
 * Reports the badges that an edit or a race unlocks. Those of a completion are announced by its
 * sheet, and those found at launch were earned earlier.
 */
export function subscribeToUnlocks(onUnlocked: (badges: Badge[]) => void): EffectThunk {
  function reportUnlocks(
    { payload: { action, collections } }: ReturnType<typeof actionCommitted>,
    { getOriginalState }: ListenerEffectAPI<RootState, AppDispatch>,
  ): void {
    if (sessionCompleted.match(action) || appLaunched.match(action)) return;
    const previousCount = selectAchievements(getOriginalState()).length;
    const badges = listUnlockedBadges(collections.achievements.slice(previousCount));
    if (badges.length > 0) onUnlocked(badges);
  }

  return (dispatch) => {
    const listener = { actionCreator: actionCommitted, effect: reportUnlocks };
    dispatch(addListener.withTypes<RootState, AppDispatch>()(listener));
    return () => dispatch(removeListener.withTypes<RootState, AppDispatch>()(listener));
  };
}
