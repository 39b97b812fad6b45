import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { healthStatusChanged } from './completions';
import { actionCommitted } from './stored';

export interface Notice {
  /** The athlete's next successful save clears a `saveFailure`. A `warning` stays until dismissed. */
  kind: 'saveFailure' | 'warning';
  message: string;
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
      notice?.kind === 'saveFailure' && !healthStatusChanged.match(payload.action) ? null : notice,
    );
  },
});

export const { noticeShown, noticeDismissed } = noticeSlice.actions;
