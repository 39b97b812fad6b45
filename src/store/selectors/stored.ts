import type { ReadFailure } from '@/storage/errors';
import type { Collections } from '@/types/collections';
import type { Completion, WeightEntry } from '@/types/completion';
import type { Plan } from '@/types/plan';

import type { RootState } from '../types';

export function selectLoadStatus(state: RootState): RootState['stored']['status'] {
  return state.stored.status;
}

export function selectReadFailures(state: RootState): ReadFailure[] {
  return state.stored.failures;
}

export function selectCollections(state: RootState): Collections {
  return state.stored.collections;
}

export function selectHasPlan(state: RootState): boolean {
  return selectCollections(state).plan !== null;
}

/** For code that runs after onboarding, which the root layout guarantees for its screens. */
export function selectPlan(state: RootState): Plan {
  const { plan } = selectCollections(state);
  if (plan === null) throw new Error('selectPlan requires a plan, but collections.plan is null.');
  return plan;
}

export function selectCompletions(state: RootState): Completion[] {
  return selectCollections(state).completions;
}

export function selectWeightEntries(state: RootState): WeightEntry[] {
  return selectCollections(state).weightEntries;
}
