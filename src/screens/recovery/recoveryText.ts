import type { IconName } from '@/components/Icon';
import { formatList } from '@/rules/labels';
import type { ReadFailure } from '@/storage/errors';
import type { StoredItemName } from '@/storage/keys';
import { listItemsToReset, needsNewerVersion } from '@/storage/recovery';

type RecoveryKind = 'newerVersion' | 'missingPlan' | 'unreadable';

export const EXPLANATIONS: Record<
  RecoveryKind,
  { icon: IconName; title: string; message: string; retryAdvice: string }
> = {
  newerVersion: {
    icon: 'download',
    title: 'Update Sledline',
    message:
      'A newer version of the app saved your data. It is untouched, and opens once you update.',
    retryAdvice: 'This version still can’t open it.',
  },
  missingPlan: {
    icon: 'life-buoy',
    title: 'Your plan is missing',
    message:
      'Your log, weights and races are safe. Try again first. If that fails, set up your plan with its original start date to carry on where you were.',
    retryAdvice: 'It still can’t be found.',
  },
  unreadable: {
    icon: 'life-buoy',
    title: 'Some data can’t be read',
    message:
      'Nothing has been changed. Try again first. If that fails, you can reset that part and keep the rest.',
    retryAdvice: 'It still can’t be read. Close Sledline and open it again before you reset.',
  },
};

export const ITEM_DESCRIPTIONS: Record<StoredItemName, { label: string; icon: IconName }> = {
  plan: { label: 'Plan and settings', icon: 'calendar' },
  completions: { label: 'Session log', icon: 'list' },
  weightEntries: { label: 'Logged weights', icon: 'trending-up' },
  raceResults: { label: 'Race results', icon: 'flag' },
  achievements: { label: 'Badges', icon: 'award' },
  goalTimes: { label: 'Goal times', icon: 'target' },
  sessionDrafts: { label: 'Sessions under way', icon: 'edit-3' },
  stopwatch: { label: 'Simulation stopwatch', icon: 'watch' },
  journal: { label: 'Latest change', icon: 'save' },
};

export function getRecoveryKind(failures: readonly ReadFailure[]): RecoveryKind {
  if (needsNewerVersion(failures)) return 'newerVersion';
  const isOnlyPlanMissing = failures.every(
    ({ name, reason }) => name === 'plan' && reason === 'missing',
  );
  return isOnlyPlanMissing ? 'missingPlan' : 'unreadable';
}

export function describeReset(failures: readonly ReadFailure[]): string {
  const names = listItemsToReset(failures);
  const labels = formatList(names.map((name) => ITEM_DESCRIPTIONS[name].label.toLowerCase()));
  const nextStep = names.includes('plan') ? ' You will set up your plan again.' : '';
  return `This clears your ${labels} for good. Everything else stays.${nextStep}`;
}
