import { createSelector } from '@reduxjs/toolkit';

import { listBadgeStatuses, listUnlockedBadges } from '@/rules/achievements/badgeStatus';
import { getMilestone, getProgressAtCompletion } from '@/rules/achievements/milestone';
import type { Achievement } from '@/types/achievement';
import type { Completion } from '@/types/completion';

import type { RootState } from '../types';
import { selectCycleProgress } from './progress';
import { selectCollections, selectCompletions } from './stored';
import { selectPersonalBests } from './weights';

function selectCompletionArgument(_state: RootState, completion: Completion): Completion {
  return completion;
}

export function selectAchievements(state: RootState): Achievement[] {
  return selectCollections(state).achievements;
}

export const selectBadgeStatuses = createSelector(
  [selectCollections, selectAchievements, selectCycleProgress],
  listBadgeStatuses,
);

export const selectProgressAtCompletion = createSelector(
  [selectCompletions, selectCompletionArgument],
  getProgressAtCompletion,
);

export const selectMilestone = createSelector(
  [selectProgressAtCompletion, selectCompletionArgument],
  getMilestone,
);

export const selectCompletionBadges = createSelector(
  [selectAchievements, selectCompletionArgument],
  (achievements, { completedAt }) =>
    listUnlockedBadges(achievements.filter(({ unlockedAt }) => unlockedAt === completedAt)),
);

export const selectCompletionBests = createSelector(
  [selectPersonalBests, selectCompletionArgument],
  (personalBests, { id }) => personalBests.filter(({ completionId }) => completionId === id),
);
