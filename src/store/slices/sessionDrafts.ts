import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import {
  applyDraftPatch,
  createEmptyDraft,
  type DraftKey,
  type DraftPatch,
  getDraftId,
} from '@/rules/session/draft';
import { EMPTY_COLLECTIONS } from '@/types/collections';

import { cycleStarted, sessionCompleted } from '../events';

export const sessionDraftsSlice = createSlice({
  name: 'sessionDrafts',
  initialState: EMPTY_COLLECTIONS.sessionDrafts,
  reducers: {
    draftEdited: (drafts, { payload }: PayloadAction<{ key: DraftKey; patch: DraftPatch }>) => {
      const draftId = getDraftId(payload.key);
      const draft = drafts.find(({ id }) => id === draftId) ?? createEmptyDraft(payload.key);
      return [...drafts.filter(({ id }) => id !== draftId), applyDraftPatch(draft, payload.patch)];
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(sessionCompleted, (drafts, { payload }) =>
        drafts.filter(({ id }) => id !== getDraftId(payload.completion)),
      )
      .addCase(cycleStarted, (drafts, { payload }) =>
        drafts.filter(({ cycleNumber }) => cycleNumber === payload.cycleNumber),
      );
  },
});

export const { draftEdited } = sessionDraftsSlice.actions;
