import type { UnknownAction } from '@reduxjs/toolkit';

import { HISTORY_COLLECTIONS } from '@/rules/achievements/badges';
import { listNewlyEarnedBadges } from '@/rules/achievements/earnedBadges';
import type { Collections } from '@/types/collections';

import { appLaunched, sessionCompleted } from './events';
import { reduceCollections } from './reduceCollections';
import { achievementsUnlocked } from './slices/achievements';

interface Change {
  action: UnknownAction;
  previous: Collections;
  now: Date;
}

/** Adds the achievements earned by the change that turned `previous` into `collections`. */
export function unlockAchievements(
  collections: Collections,
  { action, previous, now }: Change,
): Collections {
  const hasHistoryChanged = HISTORY_COLLECTIONS.some(
    (name) => collections[name] !== previous[name],
  );
  if (!hasHistoryChanged && !appLaunched.match(action)) return collections;

  const badges = listNewlyEarnedBadges(collections, collections.achievements);
  if (badges.length === 0) return collections;

  // The shared timestamp links an achievement to the completion that earned it.
  const unlockedAt = sessionCompleted.match(action)
    ? action.payload.completion.completedAt
    : now.toISOString();
  const achievements = badges.map(({ id }) => ({ id, unlockedAt }));
  return reduceCollections(collections, achievementsUnlocked(achievements));
}
