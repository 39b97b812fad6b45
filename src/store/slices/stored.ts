import { createSlice, type PayloadAction, type UnknownAction } from '@reduxjs/toolkit';

import type { ReadFailure } from '@/storage/errors';
import { type Collections, EMPTY_COLLECTIONS } from '@/types/collections';

interface StoredState {
  status: 'loading' | 'ready' | 'unreadable';
  collections: Collections;
  failures: ReadFailure[];
}

interface Commit {
  action: UnknownAction;
  collections: Collections;
}

const initialState: StoredState = {
  status: 'loading',
  collections: EMPTY_COLLECTIONS,
  failures: [],
};

function createReadyState(collections: Collections): StoredState {
  // Immer skips a frozen object, where it would otherwise visit every record of the history.
  return { status: 'ready', collections: Object.freeze(collections), failures: [] };
}

/** Mirrors storage. It changes only after a read or a successful write. */
export const storedSlice = createSlice({
  name: 'stored',
  initialState,
  reducers: {
    collectionsLoaded: (_state, { payload }: PayloadAction<Collections>) =>
      createReadyState(payload),
    actionCommitted: (_state, { payload }: PayloadAction<Commit>) =>
      createReadyState(payload.collections),
    loadFailed: (state, { payload }: PayloadAction<ReadFailure[]>) => {
      state.status = 'unreadable';
      state.failures = payload;
    },
  },
});

export const { collectionsLoaded, actionCommitted, loadFailed } = storedSlice.actions;
