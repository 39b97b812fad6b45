import { BLOCKS } from '@/data/blocks';
import type { AchievementId } from '@/types/achievement';
import type { Collections } from '@/types/collections';
import { SESSIONS_PER_CYCLE, SESSIONS_PER_WEEK } from '@/types/plan';
import type { Block } from '@/types/programme';

import { buildLogEntries } from '../logEntries';
import { type CycleProgress, getBlockProgress, countCompletions } from '../progress';
import { WEEK_NUMBERS } from '../schedule';
import { listPersonalBests } from '../weights/personalBests';

/** The collections that badges are earned from. */
export const HISTORY_COLLECTIONS = ['completions', 'weightEntries', 'raceResults'] as const;

export type History = Pick<Collections, (typeof HISTORY_COLLECTIONS)[number]>;

/** A badge is earned when `count` reaches `target`. */
export interface BadgeProgress {
  count: number;
  target: number;
}

interface BadgeDetails {
  id: AchievementId;
  name: string;
  requirement: string;
  block?: Block;
}

/** A `cycle` badge must be earned within one cycle, and a `history` badge counts over all. */
export type Badge = BadgeDetails &
  (
    | { scope: 'cycle'; getProgress(cycle: CycleProgress): BadgeProgress }
    | { scope: 'history'; getProgress(history: History): BadgeProgress }
  );

function createSessionCountBadge(target: number, details: BadgeDetails): Badge {
  return {
    ...details,
    scope: 'history',
    getProgress: ({ completions }) => ({ count: completions.length, target }),
  };
}

function createBlockBadge(block: Block): Badge {
  return {
    id: `block_${block.id}`,
    name: `${block.name} complete`,
    requirement: `Do every session of weeks ${block.weeks.join(' to ')}.`,
    block,
    scope: 'cycle',
    getProgress: (cycle) => {
      const { completedCount, totalCount } = getBlockProgress(cycle, block);
      return { count: completedCount, target: totalCount };
    },
  };
}

function countSessionsInFullestWeek(cycle: CycleProgress): number {
  return Math.max(...WEEK_NUMBERS.map((week) => countCompletions(cycle, week)));
}

export const BADGES: readonly Badge[] = [
  createSessionCountBadge(1, {
    id: 'first_session',
    name: 'First session',
    requirement: 'Complete any session.',
  }),
  {
    id: 'first_week',
    name: 'First week complete',
    requirement: 'Do all four sessions of one week.',
    scope: 'cycle',
    getProgress: (cycle) => ({
      count: countSessionsInFullestWeek(cycle),
      target: SESSIONS_PER_WEEK,
    }),
  },
  ...BLOCKS.map(createBlockBadge),
  createSessionCountBadge(10, {
    id: 'sessions_10',
    name: '10 sessions',
    requirement: 'Train ten times, over any cycles.',
  }),
  createSessionCountBadge(25, {
    id: 'sessions_25',
    name: '25 sessions',
    requirement: 'Train 25 times, over any cycles.',
  }),
  {
    id: 'first_race',
    name: 'First race logged',
    requirement: 'Add a result in Races.',
    scope: 'history',
    getProgress: ({ raceResults }) => ({ count: raceResults.length, target: 1 }),
  },
  {
    id: 'personal_best',
    name: 'New personal best',
    requirement: 'Beat your heaviest weight on a station lift.',
    scope: 'history',
    getProgress: ({ completions, weightEntries }) => ({
      count: listPersonalBests(buildLogEntries(completions, weightEntries)).length,
      target: 1,
    }),
  },
  {
    id: 'sessions_48',
    name: 'All 48 sessions',
    requirement: 'Do every session of one cycle.',
    scope: 'cycle',
    getProgress: (cycle) => ({ count: cycle.size, target: SESSIONS_PER_CYCLE }),
  },
];
