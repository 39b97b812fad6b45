import type { Collections } from '@/types/collections';

import type { ReadFailure } from './errors';
import type { StoredItemName } from './keys';

export function isPlanMissing({ plan, completions, raceResults }: Collections): boolean {
  return plan === null && (completions.length > 0 || raceResults.length > 0);
}

/**
 * The items that a reset removes, in order. Weight entries have no meaning without their
 * completions and go first, so an interrupted reset is offered again at the next launch.
 */
export function listItemsToReset(failures: readonly ReadFailure[]): StoredItemName[] {
  const names = failures.map(({ name }) => name);
  return names.includes('completions')
    ? [...new Set<StoredItemName>(['weightEntries', ...names])]
    : names;
}
