import { getBlockForWeek } from '@/data/blocks';
import type { Completion } from '@/types/completion';
import { SESSIONS_PER_CYCLE, SESSIONS_PER_WEEK } from '@/types/plan';

import {
  type BlockProgress,
  type CycleProgress,
  getBlockProgress,
  getCycleProgress,
  getSessionIndex,
  countCompletions,
} from '../progress';

/** What one completion did for the athlete's progress. */
export interface Milestone {
  headline: string;
  detail: string;
  blockProgress: BlockProgress;
  previousPercent: number;
}

/** The progress of a completion's cycle as it stood just after that completion. */
export function getProgressAtCompletion(
  completions: readonly Completion[],
  { completedAt, cycleNumber }: Completion,
): CycleProgress {
  const completionsSoFar = completions.filter((other) => other.completedAt <= completedAt);
  return getCycleProgress(completionsSoFar, cycleNumber);
}

function getHeadline(progress: CycleProgress, blockProgress: BlockProgress, week: number): string {
  if (progress.size === SESSIONS_PER_CYCLE) return 'All twelve weeks finished';
  if (blockProgress.isComplete) return `${blockProgress.block.name} finished`;
  const remainingCount = SESSIONS_PER_WEEK - countCompletions(progress, week);
  return remainingCount === 0 ? `Week ${week} finished` : `${remainingCount} to go in week ${week}`;
}

/** `progress` includes `completion`. */
export function getMilestone(progress: CycleProgress, completion: Completion): Milestone {
  const block = getBlockForWeek(completion.week);
  const blockProgress = getBlockProgress(progress, block);
  const previousProgress = new Map(progress);
  previousProgress.delete(getSessionIndex(completion));
  return {
    headline: getHeadline(progress, blockProgress, completion.week),
    detail: `${blockProgress.completedCount} of ${blockProgress.totalCount} done in ${block.name}`,
    blockProgress,
    previousPercent: getBlockProgress(previousProgress, block).percent,
  };
}
