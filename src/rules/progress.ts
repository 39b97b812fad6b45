import { BLOCKS } from '@/data/blocks';
import type { Completion } from '@/types/completion';
import { SESSIONS_PER_WEEK } from '@/types/plan';
import type { Block } from '@/types/programme';

import type { CyclePosition } from './calendar';

export interface SessionPosition {
  week: number;
  dayIndex: number;
}

export interface BlockProgress {
  block: Block;
  completedCount: number;
  totalCount: number;
  percent: number;
  isComplete: boolean;
}

/** The completions of one cycle, keyed by session index, so each counts once whatever its tier. */
export type CycleProgress = ReadonlyMap<number, Completion>;

/** The zero-based index of a session within the cycle, the same in both tiers. */
export function getSessionIndex({ week, dayIndex }: SessionPosition): number {
  return (week - 1) * SESSIONS_PER_WEEK + dayIndex - 1;
}

export function getCycleProgress(
  completions: readonly Completion[],
  cycleNumber: number,
): CycleProgress {
  return new Map(
    completions
      .filter((completion) => completion.cycleNumber === cycleNumber)
      .map((completion) => [getSessionIndex(completion), completion]),
  );
}

export function findCompletion(
  progress: CycleProgress,
  position: SessionPosition,
): Completion | undefined {
  return progress.get(getSessionIndex(position));
}

export function countCompletions(
  progress: CycleProgress,
  firstWeek: number,
  lastWeek = firstWeek,
): number {
  return [...progress.values()].filter(({ week }) => week >= firstWeek && week <= lastWeek).length;
}

export function getBlockProgress(progress: CycleProgress, block: Block): BlockProgress {
  const [firstWeek, lastWeek] = block.weeks;
  const totalCount = (lastWeek - firstWeek + 1) * SESSIONS_PER_WEEK;
  const completedCount = countCompletions(progress, firstWeek, lastWeek);
  return {
    block,
    completedCount,
    totalCount,
    percent: Math.round((completedCount / totalCount) * 100),
    isComplete: completedCount === totalCount,
  };
}

export function listBlockProgress(progress: CycleProgress): BlockProgress[] {
  return BLOCKS.map((block) => getBlockProgress(progress, block));
}

export type BlockStatus = 'upcoming' | 'current' | 'finished';

export function getBlockStatus(
  { block, isComplete }: BlockProgress,
  position: CyclePosition,
): BlockStatus {
  const [firstWeek, lastWeek] = block.weeks;
  if (isComplete || position.status === 'ended' || position.week > lastWeek) return 'finished';
  return position.status === 'active' && position.week >= firstWeek ? 'current' : 'upcoming';
}
