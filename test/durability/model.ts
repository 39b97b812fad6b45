import type { Collections } from '@/types/collections';
import type { Units } from '@/types/plan';

interface ModelSession {
  /** The cycle number and the template id. */
  key: string;
  note: string;
  weightsKg: number[];
}

/** What the athlete has entered. Lists keep duplicates, so that a comparison finds them. */
export interface Model {
  plan: { cycleNumber: number; units: Units } | null;
  sessions: ModelSession[];
  orphanedWeightCount: number;
  drafts: { key: string; note: string }[];
  races: { id: string; totalSec: number }[];
  goalSec: number | null;
  stopwatchTapCount: number;
  hasFirstSessionBadge: boolean;
}

export const EMPTY_MODEL: Model = {
  plan: null,
  sessions: [],
  orphanedWeightCount: 0,
  drafts: [],
  races: [],
  goalSec: null,
  stopwatchTapCount: 0,
  hasFirstSessionBadge: false,
};

export function formatSessionKey(cycleNumber: number, templateId: string): string {
  return `${cycleNumber}/${templateId}`;
}

export function sortDrafts(drafts: Model['drafts']): Model['drafts'] {
  return [...drafts].sort((a, b) => a.key.localeCompare(b.key));
}

export function toModel(collections: Collections): Model {
  const { plan, completions, weightEntries, sessionDrafts, raceResults } = collections;
  const sessions = completions.map(({ id, cycleNumber, sessionTemplateId, note }) => ({
    key: formatSessionKey(cycleNumber, sessionTemplateId),
    note,
    weightsKg: weightEntries
      .filter(({ completionId }) => completionId === id)
      .map(({ weightKg }) => weightKg),
  }));
  return {
    plan: plan && { cycleNumber: plan.cycleNumber, units: plan.units },
    sessions,
    orphanedWeightCount:
      weightEntries.length - sessions.flatMap(({ weightsKg }) => weightsKg).length,
    drafts: sortDrafts(
      sessionDrafts.map(({ cycleNumber, sessionTemplateId, note }) => ({
        key: formatSessionKey(cycleNumber, sessionTemplateId),
        note,
      })),
    ),
    races: raceResults.map(({ id, totalSec }) => ({ id, totalSec })),
    goalSec: collections.goalTimes.full,
    stopwatchTapCount: collections.stopwatch?.tapTimesMs.length ?? 0,
    hasFirstSessionBadge: collections.achievements.some(({ id }) => id === 'first_session'),
  };
}
