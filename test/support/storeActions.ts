import type { UnknownAction } from '@reduxjs/toolkit';

import { getSessionTemplate } from '@/data/programme';
import type { AppStore } from '@/store/createAppStore';
import { selectCompletions } from '@/store/selectors/stored';
import { commitAction } from '@/store/thunks/commitAction';
import { completeSession } from '@/store/thunks/completions';

import { flushPromises } from './launchStore';

/** Completes the Full tier's first session, waits for its effects, and returns the completion. */
export async function completeFirstSession(store: AppStore) {
  const template = getSessionTemplate('full', 1, 1);
  await store.dispatch(completeSession(template, { note: '', weightsKg: {} }));
  await flushPromises();
  return selectCompletions(store.getState())[0]!;
}

export async function commitAndFlush(store: AppStore, action: UnknownAction) {
  await store.dispatch(commitAction(action));
  await flushPromises();
}
