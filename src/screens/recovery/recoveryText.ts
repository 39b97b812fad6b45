import { formatList } from '@/rules/labels';
import type { ReadFailure, ReadFailureReason } from '@/storage/errors';
import type { StoredItemName } from '@/storage/keys';
import { listItemsToReset } from '@/storage/recovery';

export const ITEM_LABELS: Record<StoredItemName, string> = {
  plan: 'Plan and settings',
  completions: 'Session log',
  weightEntries: 'Logged weights',
  raceResults: 'Race results',
  achievements: 'Badges',
  goalTimes: 'Goal times',
  sessionDrafts: 'Sessions under way',
  stopwatch: 'Simulation stopwatch',
  journal: 'Latest change',
};

export const REASON_LABELS: Record<ReadFailureReason, string> = {
  readFailed: 'Didn’t open',
  corrupt: 'Damaged',
  newerVersion: 'From a newer version',
  missing: 'Missing',
};

export function describeReset(failures: readonly ReadFailure[]): string {
  const names = listItemsToReset(failures);
  const labels = formatList(names.map((name) => ITEM_LABELS[name].toLowerCase()));
  const nextStep = names.includes('plan') ? ' You will set up your plan again.' : '';
  return `This clears your ${labels} for good. Everything else stays.${nextStep}`;
}
