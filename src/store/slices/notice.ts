import { createSlice, type PayloadAction, type UnknownAction } from '@reduxjs/toolkit';

import { healthStatusChanged } from './completions';
import { draftEdited } from './sessionDrafts';
import { actionCommitted } from './stored';

export interface Notice {
  /** The athlete's next successful save clears a `saveFailure`. A `warning` stays until dismissed. */
  kind: 'saveFailure' | 'warning';
  message: string;
  /** The type of the action that could not be saved. */
  actionType?: string;
}

/** A timer or the health store can commit by itself, which must not hide another action's failure. */
function isClearedBy(notice: Notice, action: UnknownAction): boolean {
  const canBeAutomatic = healthStatusChanged.match(action) || draftEdited.match(action);
  return notice.kind === 'saveFailure' && (!canBeAutomatic || action.type === notice.actionType);
}

export const noticeSlice = createSlice({
  name: 'notice',
  initialState: (): Notice | null => null,
  reducers: {
    noticeShown: (_notice, { payload }: PayloadAction<Notice>) => payload,
    noticeDismissed: () => null,
  },
  extraReducers: (builder) => {
    builder.addCase(actionCommitted, (notice, { payload }) =>
      notice && isClearedBy(notice, payload.action) ? null : notice,
    );
  },
});

export const { noticeShown, noticeDismissed } = noticeSlice.actions;
