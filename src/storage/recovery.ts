import type { Collections } from '@/types/collections';

import type { ReadFailure } from './errors';
import type { StoredItemName } from './keys';

/** An absent key normally means an empty collection. These are absent although others need them. */
export function listMissingItems(collections: Collections): ReadFailure[] {
  const { plan, completions, weightEntries, raceResults } = collections;
  const failures: ReadFailure[] = [];
  if (plan === null && (completions.length > 0 || raceResults.length > 0)) {
    failures.push({ name: 'plan', reason: 'missing' });
  }
  if (completions.length === 0 && weightEntries.length > 0) {
    failures.push({ name: 'completions', reason: 'missing' });
  }
  return failures;
}

export function needsNewerVersion(failures: readonly ReadFailure[]): boolean {
  return failures.some(({ reason }) => reason === 'newerVersion');
}

/**
 * The items that a reset removes, in order. Weight entries have no meaning without their
 * completions and go first, so an interrupted reset is offered again at the next launch.
 */
export function listItemsToReset(failures: readonly ReadFailure[]): StoredItemName[] {
  if (needsNewerVersion(failures)) return [];
  const names = failures.map(({ name }) => name);
  return names.includes('completions')
    ? [...new Set<StoredItemName>(['weightEntries', ...names])]
    : names;
}
